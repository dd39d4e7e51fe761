import { buildPerson } from '../../test/support/records';
import {
  createPersonDraft,
  createPersonInputSchema,
  toPersonFormValues,
} from './personInput';

function parseEdit(person, changes) {
  return createPersonInputSchema(person).safeParse({
    ...toPersonFormValues(person),
    ...changes,
  });
}

test('a blank phone and email are stored as null', () => {
  const result = parseEdit(buildPerson(), { phone: ' ', email: '\u200F' });

  expect(result.data).toMatchObject({ phone: null, email: null });
});

test('an odd phone from a backup is kept when another field changes', () => {
  const person = buildPerson({ phone: 'Ask at gate ٤' });

  const result = parseEdit(person, { company: 'Wadi Foods' });

  expect(result.data.phone).toBe('Ask at gate ٤');
});

test('an odd phone from a backup is validated once it changes', () => {
  const person = buildPerson({ phone: 'Ask at gate 4' });

  const result = parseEdit(person, { phone: 'Ask at gate 5' });

  expect(result.error.issues).toMatchObject([{ path: ['phone'] }]);
});

test.each([
  ['name', 'Khalid Nasser'],
  ['phone', '٠٥٠ ١٢٣ ٤٥٦٧'],
  ['email', 'khalid@example.com'],
])('a search for a %s starts that field', (fieldName, searchText) => {
  expect(createPersonDraft(searchText)).toEqual({ [fieldName]: searchText });
});
