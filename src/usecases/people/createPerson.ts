import { v4 as createUuid } from 'uuid';
import type { PersonInput } from '../../domain/personInput';
import { insertPeople } from '../../repositories/people';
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
