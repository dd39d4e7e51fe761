import { listVisitMediaPaths } from '../../repositories/mediaPaths';
import { refreshLastVisit } from '../../repositories/projects';
import { deleteVisitRow, getVisit } from '../../repositories/visits';
import { removeMediaFiles } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';

export function deleteVisit(
  context: StorageContext,
  visitId: string,
): Promise<void> {
  return removeMediaFiles(context, async transaction => {
    const { projectId } = await getVisit(transaction, visitId);
    const mediaPaths = await listVisitMediaPaths(transaction, visitId);
    await deleteVisitRow(transaction, visitId);
    await refreshLastVisit(transaction, projectId);
    return mediaPaths;
  });
}
