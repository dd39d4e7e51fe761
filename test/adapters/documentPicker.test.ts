import { createNativeError } from '../fakes/native/phone';
import { PLATFORMS, startPhone } from './startPhone';

function pickFile({ documentPicker, fileStore }) {
  return documentPicker.pickFile(`${fileStore.documentDirectory}/picked.zip`);
}

async function saveFile({ documentPicker, fileStore }) {
  const path = `${fileStore.cacheDirectory}/backup.zip`;
  await fileStore.writeFile(path, 'zip', 'utf8');
  return documentPicker.saveFile({ path, mimeType: 'application/zip' });
}

function listCache({ fileStore }) {
  return fileStore.listDirectory(fileStore.cacheDirectory);
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a copy that resolves with an error is unreadable', async () => {
    const { services, device } = startPhone(platform);
    device.documentPicker.pickOutcome = 'unreadable';

    expect(await pickFile(services)).toBe('unreadable');
  });

  test("a pick deletes the library's directory and no other", async () => {
    const { services, device } = startPhone(platform);
    await services.fileStore.makeDirectory(
      `${services.fileStore.cacheDirectory}/thumbnails`,
    );
    device.documentPicker.pickOutcome = Buffer.from('zip');

    await pickFile(services);

    expect(await listCache(services)).toMatchObject([{ name: 'thumbnails' }]);
  });

  test('a copy that fills the disk leaves no partial file', async () => {
    const { services, device } = startPhone(platform);
    device.documentPicker.pickOutcome = Buffer.from('zip');
    device.fileStore.freeByteCount = 0;

    await expect(pickFile(services)).rejects.toMatchObject({
      name: 'StorageFullError',
    });
    expect(await listCache(services)).toEqual([]);
  });

  test('a second pick while the picker is open counts as cancelled', async () => {
    const { services, device } = startPhone(platform);
    device.documentPicker.pickOutcome = createNativeError(
      'ASYNC_OP_IN_PROGRESS',
      'Previous promise did not settle',
    );

    expect(await pickFile(services)).toBe('cancelled');
  });

  test('a picker that cannot open rejects', async () => {
    const { services, device } = startPhone(platform);
    device.documentPicker.pickOutcome = createNativeError(
      'NULL_PRESENTER',
      'No presenter',
    );

    await expect(pickFile(services)).rejects.toThrow('No presenter');
  });

  test('a cancelled save is a result', async () => {
    const { services, device } = startPhone(platform);
    device.documentPicker.saveOutcome = 'cancelled';

    expect(await saveFile(services)).toBe('cancelled');
  });
});

describe('on Android', () => {
  test('a save that resolves with an error rejects', async () => {
    const { services, modules } = startPhone('android');
    modules.RNDocumentPicker.writeError = 'No output stream found';

    await expect(saveFile(services)).rejects.toThrow('No output stream found');
  });

  test('a save to a full disk rejects with StorageFullError', async () => {
    const { services, device } = startPhone('android');
    device.documentPicker.saveOutcome = new Error('sendfile failed: ENOSPC');

    await expect(saveFile(services)).rejects.toMatchObject({
      name: 'StorageFullError',
    });
  });
});
