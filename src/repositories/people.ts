import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { Person } from '../domain/entities';
import { personSchema } from '../domain/entities';
import { joinSearchFields } from '../domain/text';
import { insertRows } from './rows';

const table = {
  name: 'people',
  schema: personSchema.extend({ searchText: z.string() }),
};

function addSearchText(person: Person) {
  const { name, company, phone, email } = person;
  return {
    ...person,
    searchText: joinSearchFields([name, company, phone, email]),
  };
}

export function insertPeople(executor: SqlExecutor, people: readonly Person[]) {
  return insertRows(executor, table, people.map(addSearchText));
}
