import fs from 'node:fs';
import { render } from '@testing-library/react-native';
import { BackupPage } from '../../../test/pages/BackupPage';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import {
  createDeviceWithRecords,
  damageDatabase,
  exportArchive,
  getDatabasePath,
  truncateArchive,
} from '../../../test/support/backups';
import { launchApp, launchAtRoute } from '../../../test/support/launchApp';
import { App } from '../../App';
import * as navigationTheme from '../../theme/useNavigationTheme';

let device;
let archive;

beforeEach(async () => {
  device = await createDeviceWithRecords();
  archive = await exportArchive(device);
});

afterEach(() => jest.restoreAllMocks());

function renderApp() {
  render(<App runtime={device.runtime} />);
  return new BackupPage(device);
}

test('a newer database asks for an update and offers no import', async () => {
  await device.runtime.database.execute('PRAGMA user_version = 999');
  await device.relaunch();

  const page = renderApp();

  await page.findText('Update Jawla');
  expect(page.queryText('Import backup')).toBeNull();
});

describe('a database that does not open', () => {
  test('on full storage is not presented as damage', async () => {
    await damageDatabase(device);
    device.services.fileStore.freeByteCount = 0;

    const page = renderApp();

    await page.findText('No space to open your records');
    expect(page.queryText('Import backup')).toBeNull();
  });

  test('opens on Retry once it is readable', async () => {
    await device.relaunch();
    const intactBytes = fs.readFileSync(getDatabasePath(device));
    await damageDatabase(device);
    const page = renderApp();
    await page.findText('Jawla cannot read your records');
    fs.writeFileSync(getDatabasePath(device), intactBytes);

    await page.press('Retry');

    const projects = await page.open(ProjectsPage);
    expect(await projects.findCard('Pump Station 3')).toBeOnTheScreen();
  });

  test('stays in place when the chosen file is refused', async () => {
    const damagedBytes = await damageDatabase(device);
    const page = renderApp();

    await page.chooseFile(truncateArchive(archive));

    await page.findText('Backup not imported');
    expect(fs.readFileSync(getDatabasePath(device))).toEqual(damagedBytes);
  });

  test('is replaced by an imported backup', async () => {
    await damageDatabase(device);

    const projects = await renderApp().importBackup(archive);

    expect(await projects.findCard('Pump Station 3')).toBeOnTheScreen();
  });
});

describe('damage that shows only after opening', () => {
  test('points to the import in Settings', async () => {
    await damageDatabase(device, 'projects');

    const page = await launchApp(device);

    expect(
      await page.findText(/damaged. Import your latest backup/),
    ).toBeOnTheScreen();
  });

  test.each(['projects', 'settings'])(
    'in %s is repaired by that import',
    async tableName => {
      await damageDatabase(device, tableName);
      const page = await (
        await launchApp(device)
      ).openTab('settings', BackupPage);

      const projects = await page.importBackup(archive);

      expect(await projects.findCard('Pump Station 3')).toBeOnTheScreen();
    },
  );
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('in a route offers the way back', async () => {
    // The screen reads its missing parameters.
    const page = await launchAtRoute(device, 'ProjectDetail', undefined);
    await page.findText('This screen stopped working');

    await page.press('Go back');

    const projects = await page.open(ProjectsPage);
    expect(await projects.findCard('Pump Station 3')).toBeOnTheScreen();
  });

  test('in the navigator restarts at the project list on Retry', async () => {
    const useNavigationTheme = jest
      .spyOn(navigationTheme, 'useNavigationTheme')
      .mockImplementation(() => {
        throw new Error('render failed');
      });
    const page = renderApp();
    await page.findText('Jawla stopped working');
    useNavigationTheme.mockRestore();

    await page.press('Retry');

    const projects = await page.open(ProjectsPage);
    expect(await projects.findCard('Pump Station 3')).toBeOnTheScreen();
  });
});
