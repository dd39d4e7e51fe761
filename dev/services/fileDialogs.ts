import type { DocumentPicker } from '../../src/services/documentPicker';
import type { PermissionStatus } from '../../src/services/permission';
import type {
  PhotoPicker,
  PhotoPickResult,
} from '../../src/services/photoPicker';
import type { SharedFile, Sharer } from '../../src/services/sharer';
import { getBaseName } from '../storage/paths';
import type { BrowserFileStore } from './fileStore';

const PICKER_DIRECTORY_NAME = 'picker';

export function createPhotoPicker(
  fileStore: BrowserFileStore,
  cameraPermission: PermissionStatus,
): PhotoPicker {
  async function choosePhotos(multiple: boolean): Promise<PhotoPickResult> {
    const files = await chooseFiles({ accept: 'image/*', multiple });
    const paths = await Promise.all(
      files.map(file =>
        fileStore.writeTemporaryFile(PICKER_DIRECTORY_NAME, 'jpg', file),
      ),
    );
    return paths.length ? { status: 'picked', paths } : { status: 'cancelled' };
  }

  return {
    takePhoto: async () =>
      cameraPermission === 'denied'
        ? { status: 'denied' }
        : choosePhotos(false),
    pickPhotos: maxCount => choosePhotos(maxCount > 1),
    listTemporaryFiles: () =>
      fileStore.listDirectory(
        `${fileStore.cacheDirectory}/${PICKER_DIRECTORY_NAME}`,
      ),
  };
}

export function createDocumentPicker(
  fileStore: BrowserFileStore,
): DocumentPicker {
  return {
    async pickFile(targetPath) {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      if (!file) {
        return 'cancelled';
      }
      if (file.size === 0) {
        return 'unreadable';
      }
      await fileStore.writeBlob(targetPath, file);
      return 'picked';
    },
    async saveFile(file) {
      await downloadFile(fileStore, file);
      return 'saved';
    },
  };
}

export function createSharer(fileStore: BrowserFileStore): Sharer {
  return {
    async shareFile(file) {
      await downloadFile(fileStore, file);
      return 'shared';
    },
  };
}

/** Resolves to no files when the user cancels. */
function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, options, { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    function finishChoice() {
      input.remove();
      resolve([...(input.files ?? [])]);
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    input.click();
  });
}

async function downloadFile(
  fileStore: BrowserFileStore,
  { path, mimeType }: SharedFile,
): Promise<void> {
  const blob = new Blob([await fileStore.readBlob(path)], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = getBaseName(path);
  link.click();
}
