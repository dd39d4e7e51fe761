import { startOfMinute } from 'date-fns/startOfMinute';
import { useStore } from 'zustand';
import type { Visit } from '../domain/entities';
import type { VisitSummary } from '../domain/summaries';
import { visitNotesInputSchema } from '../domain/visitInput';
import { isEditedAfterSignature } from '../domain/visitRules';
import { deleteVisit } from '../usecases/visits/deleteVisit';
import { changeVisitDate, setVisitNotes } from '../usecases/visits/editVisit';
import { readVisitDetail } from '../usecases/visits/readVisitDetail';
import { useAutosavedText } from './useAutosavedText';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';
import { useVisitEdits } from './useVisitEdits';

export function useVisitDetail(visitId: string) {
  return useRecordQuery(['visitDetail', visitId], ({ database }) =>
    readVisitDetail(database, visitId),
  );
}

export function useVisitNotes({ id, notes }: Visit) {
  return useAutosavedText({
    recordId: id,
    storedText: notes,
    schema: visitNotesInputSchema,
    write: (runtime, value) => setVisitNotes(runtime, id, value),
  });
}

/**
 * The time of the latest edit when it came after a signature, otherwise null.
 * It has no seconds, so that only an edit that changes the shown time renders.
 */
export function useEditTimeAfterSignature({
  updatedAt,
  firstSignedAt,
}: VisitSummary) {
  return useStore(useVisitEdits().state, ({ editedAt }) => {
    const latestEditAt =
      editedAt && editedAt > updatedAt ? editedAt : updatedAt;
    return isEditedAfterSignature(latestEditAt, firstSignedAt)
      ? startOfMinute(latestEditAt).toISOString()
      : null;
  });
}

export function useChangeVisitDate(visitId: string) {
  return useRecordMutation((runtime, startedAt: Date) =>
    changeVisitDate(runtime, visitId, startedAt),
  );
}

export function useDeleteVisit(visitId: string) {
  return useRecordMutation(runtime => deleteVisit(runtime, visitId), {
    refetchType: 'none',
  });
}
