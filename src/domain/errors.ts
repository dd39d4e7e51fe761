import type { VisitLimitName } from './limits';
import { VISIT_LIMITS } from './limits';

/** A file or database write failed, or would fail, because the disk is full. */
export class StorageFullError extends Error {
  name = 'StorageFullError';
}

/** An export or import was not started, because it would not fit. */
export class StorageShortfallError extends StorageFullError {
  name = 'StorageShortfallError';

  constructor(readonly shortfallByteCount: number) {
    super(`free space is ${shortfallByteCount} bytes short`);
  }
}

/** A write would take a visit past one of VISIT_LIMITS. */
export class VisitLimitError extends Error {
  name = 'VisitLimitError';

  constructor(readonly limitName: VisitLimitName) {
    super(`${limitName} would exceed the limit of ${VISIT_LIMITS[limitName]}`);
  }
}

/** An action refers to a record that has been deleted. */
export class RecordNotFoundError extends Error {
  name = 'RecordNotFoundError';

  constructor(entityName: string, id: string) {
    super(`${entityName} with id ${id} does not exist`);
  }
}

/** Throws RecordNotFoundError when the lookup of `id` found no `record`. */
export function requireRecord<Entity>(
  record: Entity | null | undefined,
  entityName: string,
  id: string,
): Entity {
  if (record === null || record === undefined) {
    throw new RecordNotFoundError(entityName, id);
  }
  return record;
}

/** SQLite found the database file corrupt. */
export class DamagedDatabaseError extends Error {
  name = 'DamagedDatabaseError';
}

/** The database was written by a later release. */
export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';

  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`,
    );
  }
}

/** The camera or gallery supplied a file that is missing or is not an image. */
export class UnreadablePhotoError extends Error {
  name = 'UnreadablePhotoError';
}
