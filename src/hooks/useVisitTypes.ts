import {
  deleteVisitType,
  listVisitTypeSummaries,
  updateVisitType,
} from '../repositories/visitTypes';
import { createVisit } from '../usecases/visits/createVisit';
import { readVisitType } from '../usecases/visitTypes/readVisitType';
import { saveVisitType } from '../usecases/visitTypes/saveVisitType';
import { useRecordMutation } from './useRecordMutation';
import type { RecordMutationOptions } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

/** Every type with its item count, archived ones included, in one statement. */
export function useVisitTypes({ enabled = true } = {}) {
  return useRecordQuery(
    ['visitTypes'],
    ({ database }) => listVisitTypeSummaries(database),
    { enabled },
  );
}

export function useVisitType(visitTypeId: string) {
  return useRecordQuery(['visitType', visitTypeId], runtime =>
    readVisitType(runtime, visitTypeId),
  );
}

export function useSaveVisitType(options?: RecordMutationOptions) {
  return useRecordMutation(saveVisitType, options);
}

export function useSetVisitTypeArchived() {
  return useRecordMutation(
    ({ database }, { id, archived }: { id: string; archived: boolean }) =>
      updateVisitType(database, id, { archived }),
  );
}

export function useDeleteVisitType() {
  return useRecordMutation(
    ({ database }, visitTypeId: string) =>
      deleteVisitType(database, visitTypeId),
    { refetchType: 'none' },
  );
}

export function useStartVisit() {
  return useRecordMutation(createVisit, { refetchType: 'none' });
}
