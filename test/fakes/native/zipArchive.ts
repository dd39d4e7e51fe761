import type { Phone } from './phone';
import {
  ANDROID_DISK_FULL_MESSAGE,
  createNativeError,
  EVENT_EMITTER_METHODS,
  isStorageFull,
} from './phone';

/** The native half of react-native-zip-archive. */
export function createZipArchiveModule({ device, platform, emitEvent }: Phone) {
  /** iOS gives the same message whatever the cause. */
  function rejectAs(code: string, iosMessage: string) {
    return (error: Error) => {
      const androidMessage = isStorageFull(error)
        ? `java.io.IOException: ${ANDROID_DISK_FULL_MESSAGE}`
        : error.message;
      throw createNativeError(
        code,
        platform === 'ios' ? iosMessage : androidMessage,
      );
    };
  }

  return {
    ...EVENT_EMITTER_METHODS,

    zipFiles: (sourcePaths: string[], archivePath: string) =>
      device.archiver
        .createArchive(sourcePaths, archivePath)
        .catch(rejectAs('ERR_ZIP', 'unable to zip')),

    async listContents(archivePath: string) {
      const entries = await device.archiver
        .listEntries(archivePath)
        .catch(rejectAs('ERR_CORRUPT_ARCHIVE', 'failed to open zip file'));
      return entries.map(({ name, byteCount, isDirectory }) => ({
        path: name,
        size: byteCount,
        isDirectory,
      }));
    },

    unzip: (
      filePath: string,
      outputDirectory: string,
      _charset: string,
      entryNames: string[] | null,
    ) =>
      device.archiver
        .extractArchive(filePath, outputDirectory, {
          entryNames: entryNames ?? undefined,
          onProgress: progress =>
            emitEvent('zipArchiveProgressEvent', { progress, filePath }),
        })
        .catch(rejectAs('ERR_UNZIP', 'failed to write extracted file')),
  };
}
