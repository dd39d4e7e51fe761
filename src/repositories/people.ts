import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { PersonFilter, PersonQuery } from '../domain/directory';
import type { Person } from '../domain/entities';
import { personSchema } from '../domain/entities';
import type { PageRange } from '../domain/paging';
import { extractDigits, getPhoneSearchDigits } from '../domain/phone';
import { joinSearchFields } from '../domain/text';
import { ANY_ROW, matchSearchText } from './conditions';
import type { Condition } from './conditions';
import { insertRows, selectRow, selectRows, updateRow } from './rows';

const table = {
  name: 'people',
  schema: personSchema.extend({ searchText: z.string() }),
};

/** Precedes the phone's digits at the end of `search_text`. Normalized text never contains it. */
const PHONE_DIGITS_MARKER = '\t';

function addSearchText(person: Person) {
  const { name, company, phone, email } = person;
  const fields = joinSearchFields([name, company, phone, email]);
  return {
    ...person,
    searchText: fields + PHONE_DIGITS_MARKER + extractDigits(phone ?? ''),
  };
}

function matchTextOrPhone(searchText: string): Condition {
  const text = matchSearchText(searchText);
  const phoneDigits = getPhoneSearchDigits(searchText);
  return phoneDigits === null
    ? text
    : {
        sql: `(${text.sql} OR search_text GLOB ?)`,
        parameters: [
          ...text.parameters,
          `*${PHONE_DIGITS_MARKER}*${phoneDigits}*`,
        ],
      };
}

function matchKind(filter: PersonFilter): Condition {
  return filter === 'all' ? ANY_ROW : { sql: 'kind = ?', parameters: [filter] };
}

/** By name. The rest of the order is the index's own, so namesakes keep their page without a sort. */
export function listPeople(
  executor: SqlExecutor,
  query: PersonQuery,
  page: PageRange,
): Promise<Person[]> {
  const kind = matchKind(query.filter);
  const search = matchTextOrPhone(query.searchText);
  return selectRows(
    executor,
    personSchema,
    `SELECT * FROM people WHERE ${kind.sql} AND ${search.sql}
     ORDER BY search_text, kind, rowid LIMIT ? OFFSET ?`,
    [...kind.parameters, ...search.parameters, page.limit, page.offset],
  );
}

const kindCountSchema = z.object({
  kind: personSchema.shape.kind,
  personCount: z.int(),
});

/** The number of people under each filter. */
export async function countPeople(
  executor: SqlExecutor,
): Promise<Record<PersonFilter, number>> {
  const rows = await selectRows(
    executor,
    kindCountSchema,
    'SELECT kind, count(*) AS person_count FROM people GROUP BY kind',
  );
  const counts = { all: 0, client: 0, contractor: 0, other: 0 };
  for (const { kind, personCount } of rows) {
    counts[kind] = personCount;
    counts.all += personCount;
  }
  return counts;
}

export function findPerson(executor: SqlExecutor, personId: string) {
  return selectRow(
    executor,
    personSchema,
    'SELECT * FROM people WHERE id = ?',
    [personId],
  );
}

export function insertPeople(executor: SqlExecutor, people: readonly Person[]) {
  return insertRows(executor, table, people.map(addSearchText));
}

export function updatePerson(executor: SqlExecutor, person: Person) {
  const { id, ...changes } = addSearchText(person);
  return updateRow(executor, table, id, changes);
}

/** The foreign keys delete the person's project links, and detach their signatures without changing them. */
export async function deletePerson(executor: SqlExecutor, personId: string) {
  await executor.execute('DELETE FROM people WHERE id = ?', [personId]);
}
