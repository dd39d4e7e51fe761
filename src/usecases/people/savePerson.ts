import { v4 as createUuid } from 'uuid';
import { requireRecord } from '../../domain/errors';
import type { PersonInput } from '../../domain/personInput';
import {
  findPerson,
  insertPeople,
  updatePerson,
} from '../../repositories/people';
import { insertProjectPeople } from '../../repositories/projectPeople';
import type { StorageContext } from '../storageContext';

/** With `projectId`, the person and their link are saved together or not at all. */
export function createPerson(
  { database }: StorageContext,
  { role, ...fields }: PersonInput,
  projectId?: string,
): Promise<void> {
  const personId = createUuid();
  return database.runTransaction(async transaction => {
    await insertPeople(transaction, [{ ...fields, id: personId }]);
    if (projectId !== undefined) {
      await insertProjectPeople(transaction, [{ projectId, personId, role }]);
    }
  });
}

/** Writes only `changes`, so a form that started from older values cannot undo another form's save. */
export function editPerson(
  { database }: StorageContext,
  personId: string,
  changes: Partial<PersonInput>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const person = requireRecord(
      await findPerson(transaction, personId),
      'person',
      personId,
    );
    await updatePerson(transaction, { ...person, ...changes });
  });
}
