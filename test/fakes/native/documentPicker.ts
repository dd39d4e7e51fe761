import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { settleOutcome } from '../outcome';
import type { Phone } from './phone';
import {
  ANDROID_DISK_FULL_MESSAGE,
  createNativeError,
  parseFileUri,
} from './phone';

const PICKED_URI = 'content://documents/1';

interface SaveOptions {
  sourceUris: string[];
  mimeType?: string;
  fileName?: string;
  copy?: boolean;
}

function createCancelError() {
  return createNativeError(
    'OPERATION_CANCELED',
    'user canceled the document picker',
  );
}

/** The native half of @react-native-documents/picker. */
export function createDocumentPickerModule({ device, platform }: Phone) {
  const { documentPicker, fileStore } = device;
  const isAndroid = platform === 'android';

  function copyPickedFile(path: string) {
    const { pickOutcome } = documentPicker;
    if (typeof pickOutcome === 'string' || pickOutcome instanceof Error) {
      return { status: 'error', copyError: 'No input stream was found' };
    }
    try {
      fileStore.writeBytes(path, pickOutcome);
    } catch {
      // iOS describes errors in the device's language.
      const copyError = isAndroid
        ? ANDROID_DISK_FULL_MESSAGE
        : 'تعذّر نقل الملف';
      return { status: 'error', copyError };
    }
    return isAndroid && pickOutcome.length === 0
      ? { status: 'error', copyError: 'No data was copied' }
      : { status: 'success', localUri: pathToFileURL(path).href };
  }

  async function saveSource({ sourceUris, mimeType = '' }: SaveOptions) {
    const path = parseFileUri(sourceUris[0]);
    if ((await documentPicker.saveFile({ path, mimeType })) === 'cancelled') {
      throw createCancelError();
    }
    return path;
  }

  const pickerModule = {
    /** Android resolves with this text when the provider fails after the user chose a target. */
    writeError: null as string | null,

    async pick() {
      if ((await settleOutcome(documentPicker.pickOutcome)) === 'cancelled') {
        throw createCancelError();
      }
      return [
        {
          uri: PICKED_URI,
          name: 'نسخة 100%.zip',
          type: 'application/octet-stream',
        },
      ];
    },
    async keepLocalCopy({ files }: { files: Array<{ fileName: string }> }) {
      const directory = `${fileStore.cacheDirectory}/${randomUUID()}`;
      fs.mkdirSync(directory);
      return files.map(({ fileName }) =>
        copyPickedFile(`${directory}/${fileName}`),
      );
    },

    async saveDocument(options: SaveOptions) {
      if (!options.mimeType || !options.fileName) {
        throw createNativeError(
          'OTHER_PRESENTING_ERROR',
          'mimeType and fileName are required',
        );
      }
      await saveSource(options);
      return { uri: PICKED_URI };
    },
    async writeDocuments(options: SaveOptions): Promise<object[]> {
      if (!isAndroid) {
        const sourcePath = await saveSource(options);
        if (!options.copy) {
          fs.rmSync(sourcePath);
        }
      }
      return [{ uri: PICKED_URI, name: null, error: pickerModule.writeError }];
    },
  };
  return pickerModule;
}
