import { StorageFullError } from '../../domain/errors';
import type { ReportSubject } from '../../domain/report';
import {
  InvalidTextError,
  UnsavedPhotosError,
  UnsavedTextError,
} from '../../domain/reportErrors';
import { findVisit } from '../../repositories/visits';
import type { AppRuntime } from '../../runtime';
import { waitForPendingWork } from '../waitForPendingWork';

/** The queue's failed photos that belong in the report, each with its visit. */
async function listFailedPhotos(
  { database, photoQueue }: AppRuntime,
  subject: ReportSubject,
) {
  const failures = [];
  for (const photo of photoQueue.state.getState().photos) {
    const visit =
      photo.status === 'failed' && (await findVisit(database, photo.visitId));
    if (!visit) {
      continue;
    }
    const isInReport =
      'visitId' in subject
        ? visit.id === subject.visitId
        : visit.projectId === subject.projectId;
    if (isInReport) {
      failures.push({ photo, visit });
    }
  }
  return failures;
}

/** Stores typed text and queued photos, retrying failed ones. Rejects if the report would lack any. */
export async function storePendingWork(
  runtime: AppRuntime,
  subject: ReportSubject,
): Promise<void> {
  if (runtime.autosave.hasInvalidText()) {
    throw new InvalidTextError('autosave.hasInvalidText returned true');
  }
  const earlierFailures = await listFailedPhotos(runtime, subject);
  runtime.photoQueue.enqueue(earlierFailures.map(({ photo }) => photo));

  if (!(await waitForPendingWork(runtime))) {
    throw new UnsavedTextError('autosave.flushDrafts left drafts unwritten', {
      cause: runtime.autosave.state.getState().error,
    });
  }
  const [failure] = await listFailedPhotos(runtime, subject);
  if (failure) {
    throw failure.photo.error instanceof StorageFullError
      ? failure.photo.error
      : new UnsavedPhotosError(failure.visit.number);
  }
}
