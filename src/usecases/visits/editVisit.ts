import type { SqlExecutor } from '../../database/executor';
import { isInFuture } from '../../domain/visitRules';
import { refreshLastVisit } from '../../repositories/projects';
import {
  getVisit,
  markVisitEdited,
  updateVisit,
} from '../../repositories/visits';
import type { StorageContext } from '../storageContext';

/** Runs `write` and moves the visit's `updatedAt` in one transaction. Resolves to the time of the edit. */
export async function editVisit(
  { database, services }: StorageContext,
  visitId: string,
  write: (transaction: SqlExecutor, editedAt: Date) => Promise<void>,
): Promise<Date> {
  const editedAt = services.clock.getNow();
  await database.runTransaction(async transaction => {
    await write(transaction, editedAt);
    await markVisitEdited(transaction, visitId, editedAt);
  });
  return editedAt;
}

export function setVisitNotes(
  context: StorageContext,
  visitId: string,
  notes: string | null,
) {
  return editVisit(context, visitId, transaction =>
    updateVisit(transaction, visitId, { notes }),
  );
}

/** The visit keeps its number and its UTC offset. */
export function changeVisitDate(
  context: StorageContext,
  visitId: string,
  startedAt: Date,
) {
  return editVisit(context, visitId, async (transaction, now) => {
    if (isInFuture(startedAt, now)) {
      throw new RangeError(
        `startedAt ${startedAt.toISOString()} is after now, ${now.toISOString()}`,
      );
    }
    const { projectId } = await getVisit(transaction, visitId);
    await updateVisit(transaction, visitId, {
      startedAt: startedAt.toISOString(),
    });
    await refreshLastVisit(transaction, projectId);
  });
}
