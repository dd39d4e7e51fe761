import fs from 'node:fs';
import path from 'node:path';
import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

const listKeys = catalog => flattenCatalog(catalog).map(([key]) => key);

/** Maps each key, without its plural suffix, to the variables that its forms use. */
function listVariables(catalog) {
  const variablesByKey = {};
  for (const [key, text] of flattenCatalog(catalog)) {
    const variables = text.match(/(?<={{)(?!count\b)\w+/g) ?? [];
    variablesByKey[key.replace(PLURAL_SUFFIX_PATTERN, '')] = new Set(variables);
  }
  return variablesByKey;
}

test('both catalogs have the same keys, with six Arabic forms for each plural', () => {
  const arabicForms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const expectedKeys = listKeys(en).flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? arabicForms.map(form => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`))
      : [key],
  );

  expect(new Set(listKeys(ar))).toEqual(new Set(expectedKeys));
});

test('each Arabic text uses the same variables as the English one', () => {
  expect(listVariables(ar)).toEqual(listVariables(en));
});

function readAppSource() {
  const directory = path.join(__dirname, '..');
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => fs.readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

test('the app uses every key', () => {
  const source = readAppSource();
  // A key such as `common.status.${status}` uses every key that starts with "common.status.".
  const prefixes = source.match(/(?<=`)(\w+\.)+(?=\$\{)/g);

  const unusedKeys = listKeys(en)
    .map(key => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter(key => !source.includes(`'${key}'`))
    .filter(key => !prefixes.some(prefix => key.startsWith(prefix)));

  expect(unusedKeys).toEqual([]);
});
