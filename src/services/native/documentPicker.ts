import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { StorageFullError } from '../../domain/errors';
import type { DocumentPicker, DocumentPickResult } from '../documentPicker';
import type { FileStore } from '../fileStore';
import { hasErrorCode } from './errorCode';
import { fromFileUri, getBaseName, toFileUri } from './filePaths';
import { translateStorageError } from './storageError';
import { assertFreeSpace } from './writeError';

const COPY_FILE_NAME = 'document-picker-copy';

/** A second call while the picker is open is a double tap, and has no result of its own. */
function translateRejection(error: unknown): 'cancelled' {
  if (
    hasErrorCode(error, errorCodes.OPERATION_CANCELED) ||
    hasErrorCode(error, errorCodes.IN_PROGRESS)
  ) {
    return 'cancelled';
  }
  throw translateStorageError(error);
}

export function createNativeDocumentPicker(
  fileStore: FileStore,
): DocumentPicker {
  /** The library copies into a new directory, and names it only when the copy succeeds. */
  async function deleteCopyDirectories() {
    const entries = await fileStore.listDirectory(fileStore.cacheDirectory);
    for (const { path } of entries.filter(entry => entry.isDirectory)) {
      if (
        (await fileStore.getByteCount(`${path}/${COPY_FILE_NAME}`)) !== null
      ) {
        await fileStore.deletePath(path);
      }
    }
  }

  async function copyDocument(
    uri: string,
    targetPath: string,
  ): Promise<DocumentPickResult> {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      const error = translateStorageError(new Error(copy.copyError));
      if (error instanceof StorageFullError) {
        throw error;
      }
      await assertFreeSpace(0);
      return 'unreadable';
    }
    const copyPath = fromFileUri(copy.localUri);
    // Only Android reports an empty file as an error.
    if (!(await fileStore.getByteCount(copyPath))) {
      return 'unreadable';
    }
    await fileStore.moveFile(copyPath, targetPath);
    await fileStore.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
    return 'picked';
  }

  return {
    async pickFile(targetPath) {
      // Any type is accepted, because providers disagree on the MIME type of a zip.
      const documents = await pick().catch(translateRejection);
      if (documents === 'cancelled') {
        return 'cancelled';
      }
      try {
        return await copyDocument(documents[0].uri, targetPath);
      } finally {
        await deleteCopyDirectories();
      }
    },

    async saveFile({ path, mimeType }) {
      const documents = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: getBaseName(path),
        mimeType,
        // iOS would otherwise move the source.
        copy: true,
      }).catch(translateRejection);
      if (documents === 'cancelled') {
        return 'cancelled';
      }
      if (documents[0].error) {
        throw translateStorageError(new Error(documents[0].error));
      }
      return 'saved';
    },
  };
}
