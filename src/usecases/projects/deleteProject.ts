import { listProjectMediaPaths } from '../../repositories/mediaPaths';
import { deleteProjectRow } from '../../repositories/projects';
import { removeMediaFiles } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';

/** Deletes the project's visits, photos and signatures too; linked people stay in the directory. */
export function deleteProject(
  context: StorageContext,
  projectId: string,
): Promise<void> {
  return removeMediaFiles(context, async transaction => {
    const mediaPaths = await listProjectMediaPaths(transaction, projectId);
    await deleteProjectRow(transaction, projectId);
    return mediaPaths;
  });
}
