import type { ProjectPerson } from '../domain/entities';
import {
  deleteLink,
  insertProjectPeople,
  listLinkedPeople,
  updateLinkRole,
} from '../repositories/projectPeople';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

export function useLinkedPeople(projectId: string) {
  return useRecordQuery(['linkedPeople', projectId], ({ database }) =>
    listLinkedPeople(database, projectId),
  );
}

export function useLinkPerson() {
  return useRecordMutation(
    ({ database }, link: ProjectPerson) =>
      insertProjectPeople(database, [link]),
    { refetchType: 'none' },
  );
}

export function useUpdateRole() {
  return useRecordMutation(({ database }, link: ProjectPerson) =>
    updateLinkRole(database, link),
  );
}

export function useUnlinkPerson(projectId: string) {
  return useRecordMutation(({ database }, personId: string) =>
    deleteLink(database, projectId, personId),
  );
}
