import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { BackupPage } from '../../../test/pages/BackupPage';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { VisitPage } from '../../../test/pages/VisitPage';
import {
  createDeviceWithRecords,
  editData,
  editEntries,
  exportArchive,
  listTemporaryEntries,
  readContents,
  truncateArchive,
} from '../../../test/support/backups';
import { createDevice } from '../../../test/support/device';
import { launchApp } from '../../../test/support/launchApp';
import { locateMediaFile } from '../../../test/support/records';

async function openSettings(device) {
  return (await launchApp(device)).openTab('settings', BackupPage);
}

describe('export', () => {
  test('shows its date in Settings', async () => {
    const page = await openSettings(createDevice());
    await page.findText('Not exported yet');

    await page.exportBackup();

    expect(await page.findText('Last exported Jan 10, 2027')).toBeOnTheScreen();
  });

  test('goes to the share sheet in one tap', async () => {
    const device = createDevice();
    const page = await openSettings(device);

    await page.pressShare();

    await page.findText('Backup shared');
    expect(device.services.sharer.sharedFiles).toHaveLength(1);
  });

  test('shows progress while the archive is written', async () => {
    const device = createDevice();
    device.services.archiver.createArchive = () => new Promise(() => {});
    const page = await openSettings(device);

    await page.pressExport();

    expect(
      await page.findControl('Preparing backup', 'progressbar'),
    ).toBeOnTheScreen();
  });

  test('names the space that is lacking', async () => {
    const device = await createDeviceWithRecords();
    device.services.fileStore.freeByteCount = 5_500_000;
    const page = await openSettings(device);

    await page.pressExport();

    expect(await page.findText(/needs 15 MB more/)).toBeOnTheScreen();
  });

  test('shows a failure of the save dialog', async () => {
    const device = createDevice();
    device.services.documentPicker.saveOutcome = new Error('provider failed');
    const page = await openSettings(device);

    await page.pressExport();

    expect(await page.findText('Backup not exported')).toBeOnTheScreen();
  });

  test('says when a file is no longer on the phone', async () => {
    const device = await createDeviceWithRecords();
    fs.rmSync(await locateMediaFile(device, 'photos/marked.jpg'));
    const page = await openSettings(device);

    await page.exportBackup();

    expect(page.queryText(/^1 photo or signature file/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  let archive;

  beforeEach(async () => {
    archive = await exportArchive(await createDeviceWithRecords());
  });

  test('shows the backup’s date, and its counts beside the phone’s', async () => {
    const page = await openSettings(createDevice());

    await page.chooseFile(archive);

    expect(await page.listSummaryRows()).toEqual([
      'Projects: 2 in the backup, 0 on this phone',
      'Visits: 3 in the backup, 0 on this phone',
      'Photos: 5 in the backup, 0 on this phone',
      'Signatures: 2 in the backup, 0 on this phone',
      'People: 1 in the backup, 0 on this phone',
      'Visit types: 1 in the backup, 0 on this phone',
    ]);
    expect(page.queryText('Exported Jan 10, 2027, 9:40 AM')).toBeOnTheScreen();
  });

  test('warns of visits that are newer than the backup', async () => {
    const page = await openSettings(await createDeviceWithRecords());

    await page.chooseFile(
      editData(archive, data => (data.exportedAt = '2027-01-05T00:00:00Z')),
    );

    expect(
      await page.findText(/^3 visits on this phone are newer/),
    ).toBeOnTheScreen();
  });

  test('counts the files that were missing at export', async () => {
    const device = await createDeviceWithRecords();
    fs.rmSync(await locateMediaFile(device, 'photos/marked.jpg'));
    const incompleteArchive = await exportArchive(device);
    const page = await openSettings(device);

    await page.chooseFile(incompleteArchive);

    expect(
      await page.findText('1 image is not in this backup'),
    ).toBeOnTheScreen();
  });

  test('that is cancelled at the summary changes nothing and leaves no copy', async () => {
    const device = await createDeviceWithRecords();
    const page = await openSettings(device);
    const expectedContents = await readContents(device);
    await page.chooseFile(archive);

    await page.press('Cancel');

    expect(await readContents(device)).toEqual(expectedContents);
    expect(listTemporaryEntries(device)).toEqual([]);
  });

  test.each([
    ['en', /^1 photo is missing from this file/],
    ['ar', /^صورة واحدة مفقودة من هذا الملف/],
  ])('names a missing photo in %s', async (languageTag, expectedMessage) => {
    const page = await openSettings(createDevice({ languageTag }));

    await page.chooseFile(
      editEntries(archive, entries => delete entries['photos/marked.jpg']),
    );

    expect(await page.findText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers another file after a refusal', async () => {
    const device = createDevice();
    const page = await openSettings(device);
    await page.chooseFile(truncateArchive(archive));
    await page.findText('Backup not imported');

    device.services.documentPicker.pickOutcome = archive;
    await page.press('Choose another file');

    expect(await page.findText('Import this backup?')).toBeOnTheScreen();
  });

  test('shows a failure after Confirm', async () => {
    const device = createDevice();
    device.services.fileStore.failNextWrite({ pathPattern: /\.png$/ });
    const page = await openSettings(device);
    await page.chooseFile(archive);

    await page.press('Confirm');

    expect(await page.findText(/storage is full/)).toBeOnTheScreen();
  });

  test('from Settings ends on the project list, whose photos come from the new directory', async () => {
    const device = await createDeviceWithRecords();
    const page = await openSettings(device);

    const projects = await page.importBackup(archive);

    const project = await projects.openProject('برج الواحة');
    await project.openVisit(1, VisitPage);
    const { records } = await readContents(device);
    const path = await locateMediaFile(
      device,
      records.attendances[1].signaturePath,
    );
    await waitFor(() =>
      expect(
        screen.UNSAFE_root.findAll(
          element => element.props.source?.uri === `file://${path}`,
        ),
      ).not.toEqual([]),
    );
  });

  test('asks for notification permission afterwards', async () => {
    const device = createDevice();
    device.services.notifier.permission = 'denied';
    const requestPermission = jest.spyOn(
      device.services.notifier,
      'requestPermission',
    );
    const projects = await launchApp(device, ProjectsPage);

    await (await projects.open(BackupPage)).importBackup(archive);

    await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
  });
});
