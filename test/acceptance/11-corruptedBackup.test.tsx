import { BackupPage } from '../pages/BackupPage';
import {
  createDeviceWithRecords,
  readContents,
  truncateArchive,
} from '../support/backups';
import { launchApp } from '../support/launchApp';

test('acceptance check 11: a corrupted file shows an error and leaves the data unchanged', async () => {
  const device = await createDeviceWithRecords();
  const app = await launchApp(device);
  const settings = await app.openTab('settings', BackupPage);
  const archive = await settings.exportBackup();
  const expectedContents = await readContents(device);

  await settings.chooseFile(truncateArchive(archive));

  expect(
    await settings.findText(/^This file is damaged or incomplete/),
  ).toBeOnTheScreen();
  expect(await readContents(device)).toEqual(expectedContents);
});
