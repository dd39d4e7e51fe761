import type { Photo } from './entities';
import { VisitLimitError } from './errors';
import type { VisitLimitName } from './limits';
import { VISIT_LIMITS } from './limits';

/** `totalCount` is the visit's row count after the intended write. */
export function assertWithinVisitLimit(
  limitName: VisitLimitName,
  totalCount: number,
): void {
  if (totalCount > VISIT_LIMITS[limitName]) {
    throw new VisitLimitError(limitName);
  }
}

export function isInFuture(instant: Date, now: Date): boolean {
  return instant.getTime() > now.getTime();
}

/** Whether the visit and its report say "Last edited". */
export function isEditedAfterSignature(
  updatedAt: string,
  firstSignedAt: string | null,
): boolean {
  return firstSignedAt !== null && updatedAt > firstSignedAt;
}

/** The marked image when there is one, otherwise the original. */
export function getDisplayPath(
  photo: Pick<Photo, 'originalPath' | 'markedPath'>,
): string {
  return photo.markedPath ?? photo.originalPath;
}
