import { RecordNotFoundError } from '../../domain/errors';
import type { PersonInput } from '../../domain/personInput';
import { findPerson, updatePerson } from '../../repositories/people';
import type { StorageContext } from '../storageContext';

/** Writes only `changes`, so a form that started from older values cannot undo another form's save. */
export function editPerson(
  { database }: StorageContext,
  personId: string,
  changes: Partial<PersonInput>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const person = await findPerson(transaction, personId);
    if (!person) {
      throw new RecordNotFoundError('Person', personId);
    }
    await updatePerson(transaction, { ...person, ...changes });
  });
}
