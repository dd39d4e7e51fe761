import { StorageFullError, StorageShortfallError } from '../domain/errors';
import type { FileStore } from '../services/fileStore';

/** Leaves room for the database's own writes; free space is only an estimate. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** The bytes that must be freed before `byteCount` more can be written; 0 when they fit. */
async function getStorageShortfall(
  fileStore: FileStore,
  byteCount: number,
): Promise<number> {
  const freeByteCount = await fileStore.getFreeByteCount();
  return Math.max(0, byteCount + RESERVED_BYTE_COUNT - freeByteCount);
}

/** Precedes a write of one image, which the reserve covers. */
export async function assertFreeStorage(fileStore: FileStore): Promise<void> {
  const shortfallByteCount = await getStorageShortfall(fileStore, 0);
  if (shortfallByteCount > 0) {
    throw new StorageFullError(
      `free space is ${shortfallByteCount} bytes short`,
    );
  }
}

/** Precedes a write of known size, so its error can tell the user how much to free. */
export async function assertSpaceFor(
  fileStore: FileStore,
  byteCount: number,
): Promise<void> {
  const shortfallByteCount = await getStorageShortfall(fileStore, byteCount);
  if (shortfallByteCount > 0) {
    throw new StorageShortfallError(shortfallByteCount);
  }
}
