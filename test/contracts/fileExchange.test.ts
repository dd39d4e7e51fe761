import {
  IMPLEMENTATIONS,
  readBytes,
  STORAGE_FULL_ERROR,
  writeCacheFile,
} from './implementations';

const FILE = {
  name: 'برج النخيل #2 100%.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('%PDF'),
};

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  let services;
  let device;
  let listReceivedFiles;

  beforeEach(async () => {
    ({ services, device, listReceivedFiles } = await startServices());
  });

  async function createFile() {
    return {
      path: await writeCacheFile(services, FILE.name, FILE.bytes),
      mimeType: FILE.mimeType,
    };
  }

  describe('Sharer', () => {
    test('the receiver gets the name, type and content', async () => {
      expect(await services.sharer.shareFile(await createFile())).toBe(
        'shared',
      );
      expect(await listReceivedFiles()).toMatchObject([FILE]);
    });
  });

  describe('DocumentPicker', () => {
    const getTargetPath = () =>
      `${services.fileStore.cacheDirectory}/picked.zip`;
    const pickFile = () => services.documentPicker.pickFile(getTargetPath());

    test('a saved copy has the name, type and content', async () => {
      expect(await services.documentPicker.saveFile(await createFile())).toBe(
        'saved',
      );
      expect(await listReceivedFiles()).toMatchObject([FILE]);
    });

    test('saving keeps the source', async () => {
      const file = await createFile();

      await services.documentPicker.saveFile(file);

      expect(await readBytes(services, file.path)).toEqual(FILE.bytes);
    });

    test('a picked file is copied to the target path', async () => {
      device.documentPicker.pickOutcome = FILE.bytes;

      expect(await pickFile()).toBe('picked');
      expect(await readBytes(services, getTargetPath())).toEqual(FILE.bytes);
    });

    test('cancelling a pick is a result', async () => {
      expect(await pickFile()).toBe('cancelled');
    });

    test('an empty file is unreadable and is not copied', async () => {
      device.documentPicker.pickOutcome = Buffer.alloc(0);

      expect(await pickFile()).toBe('unreadable');
      expect(await services.fileStore.getByteCount(getTargetPath())).toBeNull();
    });

    test('a pick onto a full disk rejects with StorageFullError', async () => {
      device.documentPicker.pickOutcome = FILE.bytes;
      device.fileStore.freeByteCount = 0;

      await expect(pickFile()).rejects.toMatchObject(STORAGE_FULL_ERROR);
    });
  });

  describe('PdfRenderer', () => {
    const renderPdf = () =>
      services.pdfRenderer.renderPdf('<p>Visit 12</p>', 36);

    test('the PDF is in the cache directory, from which it can be shared', async () => {
      const { path } = await renderPdf();

      expect(path.startsWith(`${services.fileStore.cacheDirectory}/`)).toBe(
        true,
      );
      expect(await services.fileStore.readFile(path, 'utf8')).toMatch(/^%PDF/);
    });

    test('each call writes a new file', async () => {
      expect((await renderPdf()).path).not.toBe((await renderPdf()).path);
    });
  });
});
