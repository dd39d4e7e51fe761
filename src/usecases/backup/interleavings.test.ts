import {
  createDeviceWithRecords,
  exportArchive,
  importArchive,
  listArchiveFiles,
  readArchiveData,
  readContents,
} from '../../../test/support/backups';
import { createJpeg } from '../../../test/support/images';
import { readRecords } from '../../../test/support/records';
import { StorageFullError } from '../../domain/errors';
import { updateVisit } from '../../repositories/visits';
import { cleanUpAtLaunch } from '../launch/cleanUpAtLaunch';
import { pickPhotos } from '../photos/addPhotos';
import { deleteProject } from '../projects/deleteProject';
import { runStaleCheck } from '../reminders/runStaleCheck';
import { deleteVisit } from '../visits/deleteVisit';
import { createBackup } from './exportBackup';

const NOTES = 'Crack at grid B4';

let device;
let archive;
let backedUpContents;
let visitId;

beforeEach(async () => {
  device = await createDeviceWithRecords();
  archive = await exportArchive(device);
  backedUpContents = await readContents(device);
  visitId = backedUpContents.records.visits[0].id;
});

function queuePhotos(images) {
  device.services.photoPicker.outcome = images;
  return pickPhotos(device.runtime, { visitId, checklistItemId: null });
}

function typeNotes() {
  const { autosave, database } = device.runtime;
  const write = jest.fn(() => updateVisit(database, visitId, { notes: NOTES }));
  autosave.setDraft('notes', { text: NOTES, write });
  return write;
}

/** Resolves once a stale check has read the records and is showing its notification. */
async function startPausedStaleCheck() {
  const { clock, notifier } = device.services;
  clock.advanceDays(30);
  notifier.permission = 'granted';
  let check;
  const resume = await new Promise(reportPause => {
    notifier.showNotification = () => new Promise(reportPause);
    check = runStaleCheck(device.runtime);
  });
  return () => {
    resume();
    return check;
  };
}

describe('export', () => {
  test('includes photos that are still queued', async () => {
    await queuePhotos([await createJpeg(), await createJpeg()]);

    const laterArchive = await exportArchive(device);

    const { photos } = readArchiveData(laterArchive);
    expect(photos).toHaveLength(7);
    expect(listArchiveFiles(laterArchive)).toContain(photos[6].originalPath);
  });

  test('includes text that is not yet stored', async () => {
    typeNotes();

    const { visits } = readArchiveData(await exportArchive(device));

    expect(visits[0].notes).toBe(NOTES);
  });

  test.each([
    ['text', () => typeNotes().mockRejectedValue(new Error('EIO'))],
    ['a photo', () => queuePhotos([Buffer.from('not an image')])],
  ])('reports %s that could not be stored', async (_name, addFailingWork) => {
    await addFailingWork();

    expect(await createBackup(device.runtime)).toMatchObject({
      hasUnsavedWork: true,
    });
  });

  test('does not report a failed photo whose visit was deleted', async () => {
    await queuePhotos([Buffer.from('not an image')]);
    await device.runtime.photoQueue.waitUntilIdle();
    await deleteVisit(device.runtime, visitId);

    expect(await createBackup(device.runtime)).toMatchObject({
      hasUnsavedWork: false,
    });
  });

  test('finishes during a stale check', async () => {
    const finishCheck = await startPausedStaleCheck();

    const laterArchive = await exportArchive(device);
    await finishCheck();

    const { settings } = await readRecords(device);
    expect(settings.lastBackupAt).toBe(
      readArchiveData(laterArchive).exportedAt,
    );
  });
});

describe('import', () => {
  test('leaves nothing of photos that were queued', async () => {
    await queuePhotos([await createJpeg(), await createJpeg()]);

    await importArchive(device, archive);

    await device.runtime.photoQueue.waitUntilIdle();
    expect(await readContents(device)).toEqual(backedUpContents);
  });

  test('drops a failed photo and its source file', async () => {
    await queuePhotos([Buffer.from('not an image')]);

    await importArchive(device, archive);

    expect(device.runtime.photoQueue.state.getState().photos).toEqual([]);
    expect(await device.services.photoPicker.listTemporaryFiles()).toEqual([]);
  });

  test('is not overwritten by text that had failed to save', async () => {
    typeNotes().mockRejectedValueOnce(new Error('EIO'));

    await importArchive(device, archive);

    await device.runtime.autosave.flushDrafts();
    expect(await readContents(device)).toEqual(backedUpContents);
  });

  test('that fails keeps unsaved text', async () => {
    typeNotes().mockRejectedValue(new Error('EIO'));
    device.services.fileStore.failNextWrite({ pathPattern: /\.png$/ });

    await expect(importArchive(device, archive)).rejects.toThrow(
      StorageFullError,
    );

    expect(device.runtime.autosave.getDraftTexts().get('notes')).toBe(NOTES);
  });

  test('during a stale check lists no replaced project as notified', async () => {
    const otherArchive = await exportArchive(await createDeviceWithRecords());
    const finishCheck = await startPausedStaleCheck();

    await importArchive(device, otherArchive);
    await finishCheck();

    expect((await readRecords(device)).settings.notifiedProjectIds).toEqual([]);
  });

  test.each([
    ['in the same run', () => undefined],
    ['after a relaunch', () => device.relaunch()],
  ])(
    '%s restores projects whose files still await deletion',
    async (_name, interrupt) => {
      const deletePath = jest
        .spyOn(device.services.fileStore, 'deletePath')
        .mockRejectedValue(new Error('EBUSY'));
      for (const project of backedUpContents.records.projects) {
        await deleteProject(device.runtime, project.id);
      }
      deletePath.mockRestore();
      await interrupt();

      await importArchive(device, archive);

      await cleanUpAtLaunch(device.runtime);
      expect(await readContents(device)).toEqual(backedUpContents);
    },
  );
});
