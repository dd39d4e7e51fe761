import type { PersonQuery } from '../domain/directory';
import type { PersonInput } from '../domain/personInput';
import {
  countPeople,
  deletePerson,
  findPerson,
  listPeople,
} from '../repositories/people';
import { listLinkedProjects } from '../repositories/projectPeople';
import { createPerson, editPerson } from '../usecases/people/savePerson';
import { useRecordMutation } from './useRecordMutation';
import { usePagedRecordQuery, useRecordQuery } from './useRecordQuery';

export function usePeople(query: PersonQuery) {
  return usePagedRecordQuery(['people', query], ({ database }, page) =>
    listPeople(database, query, page),
  );
}

export function usePersonCounts() {
  return useRecordQuery(['personCounts'], ({ database }) =>
    countPeople(database),
  );
}

export function usePersonWithProjects(personId: string) {
  return useRecordQuery(['person', personId], async ({ database }) => {
    const person = await findPerson(database, personId);
    return (
      person && {
        person,
        projects: await listLinkedProjects(database, personId),
      }
    );
  });
}

export function useCreatePerson(projectId?: string) {
  return useRecordMutation(
    (runtime, input: PersonInput) => createPerson(runtime, input, projectId),
    { refetchType: 'none' },
  );
}

export function useEditPerson(personId: string) {
  return useRecordMutation(
    (runtime, changes: Partial<PersonInput>) =>
      editPerson(runtime, personId, changes),
    { refetchType: 'none' },
  );
}

export function useDeletePerson(personId: string) {
  return useRecordMutation(({ database }) => deletePerson(database, personId), {
    refetchType: 'none',
  });
}
