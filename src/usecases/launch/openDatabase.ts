import { NewerDatabaseError } from '../../domain/errors';
import { getMediaDirectoryName } from '../../repositories/mediaDirectory';
import { assertFreeStorage } from '../freeStorage';
import type { StorageContext } from '../storageContext';

/**
 * Resolves to the media directory's name. The SQLite library gives no cause for
 * a failed open, so free space is measured: full storage must not pass for damage.
 */
export async function openDatabase({
  database,
  services,
}: StorageContext): Promise<string> {
  try {
    return await getMediaDirectoryName(database);
  } catch (error) {
    if (!(error instanceof NewerDatabaseError)) {
      await assertFreeStorage(services.fileStore);
    }
    throw error;
  }
}
