import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Archiver } from '../archiver';
import { throwWriteError } from './writeError';

export function createNativeArchiver(): Archiver {
  return {
    async createArchive(sourcePaths, archivePath) {
      // Most of the content is JPEG, which a higher level does not shrink.
      await zip(sourcePaths, archivePath, BEST_SPEED).catch(throwWriteError);
    },

    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries.map(({ path, size, isDirectory }) => ({
        name: path,
        byteCount: size,
        isDirectory,
      }));
    },

    async extractArchive(archivePath, outputDirectory, options = {}) {
      const { entryNames, onProgress } = options;
      // The library rejects an empty list.
      if (entryNames?.length === 0) {
        return;
      }
      const subscription = subscribe(({ progress }) => onProgress?.(progress));
      try {
        await unzip(archivePath, outputDirectory, { entries: entryNames });
      } catch (error) {
        await throwWriteError(error);
      } finally {
        subscription.remove();
      }
    },
  };
}
