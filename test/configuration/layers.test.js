import { Linter } from 'eslint';
import config from '../../eslint.config';
import { resolveProjectPath } from './projectFiles';

const PATH_RULE = 'import/no-restricted-paths';
const IMPORT_RULE = '@typescript-eslint/no-restricted-imports';

/** The rules that `statement` would break as the only line of `filePath`, in src/. */
function listBrokenRules(filePath, statement) {
  return new Linter({ cwd: resolveProjectPath('.') })
    .verify(statement, config, resolveProjectPath(`src/${filePath}`))
    .map(message => message.ruleId);
}

test.each([
  ['screens/projects/ProjectsScreen.tsx', '../../repositories/rows'],
  ['screens/projects/ProjectsScreen.tsx', '../../reports/html'],
  ['components/ui/Dialog.tsx', '../../hooks/useProject'],
  ['hooks/useProject.ts', '../components/ui/Dialog'],
  ['usecases/storageContext.ts', '../hooks/useProject'],
  ['repositories/rows.ts', '../usecases/storageContext'],
  ['database/migrate.ts', '../repositories/rows'],
  ['domain/limits.ts', '../i18n/language'],
  ['runtime.ts', './repositories/rows'],
  ['App.tsx', './repositories/rows'],
  ['usecases/storageContext.ts', '../../test/fakes/clock'],
])('%s may not import %s, which is outside its layers', (filePath, source) => {
  expect(listBrokenRules(filePath, `import '${source}';`)).toContain(PATH_RULE);
});

test.each([
  ['hooks/useProject.ts', '../database/database'],
  ['hooks/useProject.ts', '../runtime'],
  ['hooks/useProject.ts', '../services/native/clock'],
  ['hooks/useProject.ts', 'react-native-fs'],
  ['usecases/storageContext.ts', 'react-native'],
])('%s may not import a value from %s', (filePath, source) => {
  const statement = `export { value } from '${source}';`;

  expect(listBrokenRules(filePath, statement)).toContain(IMPORT_RULE);
});

test.each([
  [
    'usecases/storageContext.ts',
    "export { selectRows } from '../repositories/rows';",
  ],
  [
    'repositories/rows.ts',
    "export type { Database } from '../database/database';",
  ],
  ['services/native/clock.ts', "export { unlink } from 'react-native-fs';"],
])('%s may contain %s', (filePath, statement) => {
  expect(listBrokenRules(filePath, statement)).toEqual([]);
});
