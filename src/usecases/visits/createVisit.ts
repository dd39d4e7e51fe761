import { v4 as createUuid } from 'uuid';
import { roundCoordinates } from '../../domain/coordinates';
import { requireRecord } from '../../domain/errors';
import { seedChecklist } from '../../domain/issues';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import { insertChecklistItems } from '../../repositories/checklistItems';
import { listOpenIssues } from '../../repositories/issues';
import { getProject, refreshLastVisit } from '../../repositories/projects';
import { insertVisits, updateVisit } from '../../repositories/visits';
import { listVisitTypeItems } from '../../repositories/visitTypeItems';
import { findVisitType } from '../../repositories/visitTypes';
import { endStalePeriod } from '../reminders/endStalePeriod';
import type { StorageContext } from '../storageContext';

/** A first GPS fix without a network can take this long. */
const LOCATION_TIMEOUT_MS = 60_000;

interface NewVisit {
  projectId: string;
  visitTypeId: string;
  carriesOverIssues: boolean;
}

/** Never prompts, and does not count as an edit of the visit. */
async function storeVisitLocation(
  { database, services: { locationSource } }: StorageContext,
  visitId: string,
): Promise<void> {
  if ((await locationSource.getPermission()) !== 'granted') {
    return;
  }
  const result = await locationSource.getCurrentLocation(LOCATION_TIMEOUT_MS);
  if (result.status === 'located') {
    await updateVisit(database, visitId, { ...roundCoordinates(result.fix) });
  }
}

/** Starts a visit now, with a copy of its type's checklist. Resolves to its id. */
export async function createVisit(
  context: StorageContext,
  { projectId, visitTypeId, carriesOverIssues }: NewVisit,
): Promise<string> {
  const { clock } = context.services;
  const now = clock.getNow();
  const visitId = createUuid();

  await context.database.runTransaction(async transaction => {
    const project = await getProject(transaction, projectId);
    const visitType = requireRecord(
      await findVisitType(transaction, visitTypeId),
      'visitType',
      visitTypeId,
    );
    const typeItems = await listVisitTypeItems(transaction, visitTypeId);
    const seeds = seedChecklist(
      typeItems.map(item => item.label),
      carriesOverIssues ? await listOpenIssues(transaction, projectId) : [],
    );
    assertWithinVisitLimit('checklistItems', seeds.length);

    await insertVisits(transaction, [
      {
        id: visitId,
        projectId,
        number: project.lastVisitNumber + 1,
        visitTypeId,
        visitTypeName: visitType.name,
        startedAt: now.toISOString(),
        utcOffsetMinutes: clock.getUtcOffsetMinutes(now),
        notes: null,
        lat: null,
        lng: null,
        updatedAt: now.toISOString(),
      },
    ]);
    await insertChecklistItems(
      transaction,
      seeds.map((seed, sortOrder) => ({
        ...seed,
        id: createUuid(),
        visitId,
        projectId,
        done: false,
        doneAt: null,
        sortOrder,
      })),
    );
    await refreshLastVisit(transaction, projectId);
    await endStalePeriod(transaction, projectId);
  });

  // The location is optional: the visit neither waits for it nor fails with it.
  storeVisitLocation(context, visitId).catch(() => undefined);
  return visitId;
}
