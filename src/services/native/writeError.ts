import { getFSInfo } from 'react-native-fs';
import { StorageFullError } from '../../domain/errors';
import { translateStorageError } from './storageError';

/** File systems refuse writes slightly before their free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 1024 * 1024;

export async function assertFreeSpace(byteCount: number): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < byteCount + FREE_SPACE_MARGIN_BYTES) {
    throw new StorageFullError(
      `freeSpace ${freeSpace} is too small for a write of ${byteCount} bytes`,
    );
  }
}

/**
 * Rejects with the cause of a failed write. The iOS libraries report a full disk
 * as a missing file or in the user's language, so free space is measured too.
 * `discardedByteCount` is the size of a write that leaves no partial file.
 */
export async function throwWriteError(
  error: unknown,
  discardedByteCount = 0,
): Promise<never> {
  await assertFreeSpace(discardedByteCount);
  throw translateStorageError(error);
}
