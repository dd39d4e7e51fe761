import { BackupRefusedError } from './backupErrors';
import { listReferencedPaths } from './backupFormat';
import type { RecordSet } from './entities';
import type { VisitLimitName } from './limits';
import { VISIT_LIMITS } from './limits';

function refuseRecords(message: string): never {
  throw new BackupRefusedError('invalidRecords', message);
}

function collectUnique(label: string, keys: readonly string[]): Set<string> {
  const uniqueKeys = new Set<string>();
  for (const key of keys) {
    if (uniqueKeys.has(key)) {
      refuseRecords(`${label} ${key} occurs more than once`);
    }
    uniqueKeys.add(key);
  }
  return uniqueKeys;
}

function collectIds(label: string, rows: readonly { id: string }[]) {
  return collectUnique(
    `${label} id`,
    rows.map(row => row.id),
  );
}

function assertReferences<Field extends string>(
  rows: readonly Record<Field, string | null>[],
  field: Field,
  targetIds: ReadonlySet<string>,
): void {
  for (const row of rows) {
    const id = row[field];
    if (id !== null && !targetIds.has(id)) {
      refuseRecords(`${field} ${id} refers to no row`);
    }
  }
}

function assertIdsAndReferences(records: RecordSet): void {
  const projectIds = collectIds('project', records.projects);
  const visitTypeIds = collectIds('visitType', records.visitTypes);
  const visitIds = collectIds('visit', records.visits);
  const personIds = collectIds('person', records.people);
  collectIds('visitTypeItem', records.visitTypeItems);
  collectIds('checklistItem', records.checklistItems);
  collectIds('photo', records.photos);
  collectIds('attendance', records.attendances);

  assertReferences(records.visitTypeItems, 'visitTypeId', visitTypeIds);
  assertReferences(records.visits, 'projectId', projectIds);
  assertReferences(records.visits, 'visitTypeId', visitTypeIds);
  assertReferences(records.checklistItems, 'visitId', visitIds);
  assertReferences(records.photos, 'visitId', visitIds);
  assertReferences(records.projectPeople, 'projectId', projectIds);
  assertReferences(records.projectPeople, 'personId', personIds);
  assertReferences(records.attendances, 'visitId', visitIds);
  assertReferences(records.attendances, 'personId', personIds);
}

function assertUniqueKeys(records: RecordSet): void {
  collectUnique(
    'visit number',
    records.visits.map(row => JSON.stringify([row.projectId, row.number])),
  );
  collectUnique(
    'project link',
    records.projectPeople.map(row =>
      JSON.stringify([row.projectId, row.personId]),
    ),
  );
  // Paths that differ only by case are one file on some file systems.
  collectUnique(
    'media path',
    listReferencedPaths(records).map(path => path.toLowerCase()),
  );
}

function assertPhotoItems({ checklistItems, photos }: RecordSet): void {
  const visitIdByItemId = new Map(
    checklistItems.map(item => [item.id, item.visitId]),
  );
  for (const { checklistItemId, visitId } of photos) {
    if (
      checklistItemId !== null &&
      visitIdByItemId.get(checklistItemId) !== visitId
    ) {
      refuseRecords(
        `checklistItemId ${checklistItemId} is not an item of visit ${visitId}`,
      );
    }
  }
}

function assertCoordinatePairs(records: RecordSet): void {
  for (const rows of [records.projects, records.visits, records.attendances]) {
    for (const { id, lat, lng } of rows) {
      if ((lat === null) !== (lng === null)) {
        refuseRecords(`row ${id} has lat ${lat} and lng ${lng}`);
      }
    }
  }
}

function assertVisitLimit(records: RecordSet, limitName: VisitLimitName): void {
  const limit = VISIT_LIMITS[limitName];
  const rowCounts = new Map<string, number>();
  for (const { visitId } of records[limitName]) {
    const rowCount = (rowCounts.get(visitId) ?? 0) + 1;
    if (rowCount > limit) {
      refuseRecords(`visit ${visitId} has more than ${limit} ${limitName}`);
    }
    rowCounts.set(visitId, rowCount);
  }
}

function assertVisitLimits(records: RecordSet): void {
  assertVisitLimit(records, 'checklistItems');
  assertVisitLimit(records, 'photos');
  assertVisitLimit(records, 'attendances');
}

/** The rules that span rows. Each throws BackupRefusedError; they are separate so that the caller can yield between them. */
export const CONSISTENCY_CHECKS = [
  assertIdsAndReferences,
  assertUniqueKeys,
  assertPhotoItems,
  assertCoordinatePairs,
  assertVisitLimits,
];
