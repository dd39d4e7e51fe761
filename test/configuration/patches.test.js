import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const patchNames = readdirSync(resolveProjectPath('patches'));

test.each(patchNames)('%s is for the pinned version', patchName => {
  const segments = patchName.replace(/\.patch$/, '').split('+');
  const version = segments.pop();

  expect(dependencies[segments.join('/')]).toBe(version);
});

test.each(patchNames)('the reason for %s is documented', patchName => {
  expect(readProjectFile('docs/building.md')).toContain(patchName);
});
