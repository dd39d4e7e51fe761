import { strToU8, unzipSync, zipSync } from 'fflate';
import { createEmptyRecordSet } from '../../../dev/data/seedSet';
import type { Fault } from '../../../dev/services/faults';
import type { TestFile } from '../../support/files';
import { downloadFile } from '../../support/files';
import type { Label, Scene, Scenes, Step } from '../scene';
import {
  addFault,
  chooseFile,
  expectControl,
  expectText,
  tapBack,
  tapControl,
  tapRow,
} from '../steps';
import { TO_FAILED_PHOTO, TO_SETTINGS, TO_VISIT } from './paths';

function createFile(content: Uint8Array): TestFile {
  return {
    name: 'jawla-backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(content),
  };
}

/** A backup without records, exported before the demo's latest visits. */
function zipBackup(changes: object = {}): Uint8Array {
  const records = createEmptyRecordSet();
  const data = {
    ...records,
    settings: [records.settings],
    schemaVersion: 1,
    exportedAt: '2027-01-04T14:30:00Z',
    ...changes,
  };
  return zipSync({ 'data.json': strToU8(JSON.stringify(data)) });
}

function importFile(content: Uint8Array): Step {
  return chooseFile('backup.import.action', () => createFile(content));
}

function createRefusalScene(content: Uint8Array, message: Label): Scene {
  return { steps: [...TO_SETTINGS, importFile(content), expectText(message)] };
}

/** Imports a valid backup while `fault` is active. */
function createFaultScene(fault: Fault, message: Label): Scene {
  return {
    steps: [
      ...TO_SETTINGS,
      addFault(fault),
      importFile(zipBackup()),
      expectText(message),
    ],
  };
}

/** Exports a backup, and imports it without the entries that `omittedNames` matches. */
function importOwnExport(omittedNames?: RegExp): Step {
  return async context => {
    const { page, resolveLabel } = context;
    const { buffer } = await downloadFile(
      page.getByRole('button', { name: resolveLabel('backup.export.action') }),
    );
    const entries = unzipSync(buffer, {
      filter: ({ name }) => !omittedNames?.test(name),
    });
    await importFile(zipSync(entries, { level: 0 }))(context);
  };
}

const KEEP_ONE_PROJECT = "DELETE FROM projects WHERE id != 'WH-07'";
const exportBackup = tapRow('backup.export.action');
const expectSummary = expectText('backup.import.warning');

export const BACKUP_SCENES: Scenes = {
  'export-progress': {
    steps: [
      ...TO_SETTINGS,
      addFault('stalledFileStore'),
      exportBackup,
      expectText('backup.export.progress'),
    ],
  },
  'export-failed': {
    steps: [
      ...TO_SETTINGS,
      addFault('fullStorage'),
      exportBackup,
      expectText('backup.export.failed'),
    ],
  },
  'export-missing-files': {
    statements: [
      KEEP_ONE_PROJECT,
      "UPDATE photos SET original_path = 'photos/missing-' || id || '.jpg'",
    ],
    steps: [
      ...TO_SETTINGS,
      exportBackup,
      expectControl('common.actions.close'),
    ],
  },
  'export-over-limit': {
    statements: [KEEP_ONE_PROJECT],
    steps: [
      ...TO_SETTINGS,
      addFault('oversizedEntries'),
      exportBackup,
      expectText('backup.export.overLimit'),
    ],
  },
  'export-unsaved-work': {
    steps: [
      ...TO_FAILED_PHOTO,
      tapBack,
      // A second Back within the double-tap interval would be ignored.
      ({ page }) => page.waitForTimeout(500),
      tapBack,
      ...TO_SETTINGS,
      exportBackup,
      expectText('backup.export.unsavedWork'),
    ],
  },
  'import-checking': createFaultScene(
    'stalledFileStore',
    'backup.import.checking',
  ),
  'import-summary': {
    steps: [...TO_SETTINGS, importOwnExport(), expectSummary],
  },
  'import-summary-older': {
    steps: [...TO_SETTINGS, importFile(zipBackup()), expectSummary],
  },
  'import-progress': {
    steps: [
      ...TO_SETTINGS,
      importFile(zipBackup()),
      expectSummary,
      addFault('stalledDatabase'),
      tapControl('common.actions.confirm'),
      expectText('backup.import.progress'),
    ],
  },
  'import-empty-file': createRefusalScene(
    new Uint8Array(),
    'backup.refusals.unreadableFile',
  ),
  'import-not-zip': createRefusalScene(
    strToU8('Site notes, not an archive'),
    'backup.refusals.notZip',
  ),
  'import-not-backup': createRefusalScene(
    zipSync({ 'notes.txt': strToU8('Site notes') }),
    'backup.refusals.notBackup',
  ),
  'import-damaged': createRefusalScene(
    zipBackup().slice(0, -30),
    'backup.refusals.damagedArchive',
  ),
  'import-newer': createRefusalScene(
    zipBackup({ schemaVersion: 99 }),
    'backup.refusals.newerVersion',
  ),
  'import-invalid': createRefusalScene(
    zipBackup({ projects: [{}] }),
    'backup.refusals.invalidRecords',
  ),
  'import-too-large': createFaultScene(
    'oversizedEntries',
    'backup.import.failed',
  ),
  'import-too-many-files': createFaultScene(
    'excessEntries',
    'backup.import.failed',
  ),
  'import-no-space': createFaultScene('fullStorage', 'backup.import.failed'),
  'import-missing-files': {
    statements: [KEEP_ONE_PROJECT],
    steps: [
      ...TO_SETTINGS,
      importOwnExport(/\.(jpg|png)$/),
      expectText('backup.import.failed'),
    ],
  },

  'recovery-app': createFaultScene(
    'failedUtcOffset',
    'backup.recovery.appErrorTitle',
  ),
  'recovery-update': {
    statements: ['PRAGMA user_version = 99'],
    steps: [expectText('backup.recovery.updateTitle')],
  },
  'recovery-unreadable': {
    faults: ['failedRead'],
    steps: [expectText('backup.recovery.unreadableTitle')],
  },
  'recovery-storage-full': {
    faults: ['fullStorage'],
    steps: [expectText('backup.recovery.storageFullTitle')],
  },
  'recovery-screen': {
    faults: ['failedDateInput'],
    steps: [
      ...TO_VISIT,
      tapRow('visits.date.change'),
      tapRow('visits.date.time'),
      expectText('backup.recovery.screenErrorTitle'),
    ],
  },
};
