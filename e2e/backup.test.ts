import assert from 'node:assert/strict';
import { strFromU8, unzipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { checkAccessibility } from './support/accessibility';
import type { TestFile } from './support/files';
import { chooseFiles, downloadFile } from './support/files';
import { testJourney } from './support/preview';

const findButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last();

async function exportBackup(page: Page): Promise<TestFile> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  return downloadFile(findButton(page, 'Export backup'));
}

/** The archive's records and files, without the times that each export and launch change. */
function readArchive({ buffer }: TestFile) {
  const { 'data.json': json = new Uint8Array(), ...files } = unzipSync(buffer);
  const { exportedAt, settings, ...tables } = JSON.parse(strFromU8(json));
  return { tables, files };
}

testJourney(
  'a backup restores everything after all projects are deleted',
  { data: 'demo' },
  async ({ page, restartApp }) => {
    const backup = await exportBackup(page);
    const expectedArchive = readArchive(backup);
    assert.match(backup.name, /^jawla-backup-\d{4}-\d\d-\d\d\.zip$/);
    assert.notDeepEqual(expectedArchive.files, {});

    await page.getByRole('tab', { name: 'Projects' }).click();
    for (const { name } of expectedArchive.tables.projects) {
      await findButton(page, name).click();
      await findButton(page, 'Edit project').click();
      await findButton(page, 'Delete project').click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Delete' })
        .click();
      await findButton(page, 'New project').waitFor();
    }
    await page.getByText('No projects yet').waitFor();

    await chooseFiles(findButton(page, 'Import backup'), [backup]);
    await page.getByText('This replaces all current data').waitFor();
    await checkAccessibility(page);
    await findButton(page, 'Confirm').click();
    await page.getByText('Backup imported').waitFor();
    await findButton(page, expectedArchive.tables.projects[0].name).waitFor();

    await restartApp();
    assert.deepEqual(readArchive(await exportBackup(page)), expectedArchive);
  },
);

testJourney(
  'a corrupted file shows an error and changes nothing',
  { data: 'demo' },
  async ({ page }) => {
    const backup = await exportBackup(page);
    const buffer = backup.buffer.subarray(0, backup.buffer.length - 100);

    await chooseFiles(findButton(page, 'Import backup'), [
      { ...backup, buffer },
    ]);

    await page.getByText('This file is damaged or incomplete').waitFor();
    await checkAccessibility(page);
    await findButton(page, 'Close').click();
    assert.deepEqual(
      readArchive(await exportBackup(page)),
      readArchive(backup),
    );
  },
);
