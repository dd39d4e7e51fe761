// Runs the journeys named on the command line, or all of them, against one
// production build of the preview. With PREVIEW_URL set, uses that server instead.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { startPreviewServer } from './support/server.mts';

const CONCURRENCY = 2;

function listJourneyPaths(): string[] {
  const requestedPaths = process.argv.slice(2);
  return requestedPaths.length > 0
    ? requestedPaths
    : readdirSync('e2e')
        .filter(name => name.endsWith('.test.ts'))
        .map(name => `e2e/${name}`);
}

const stopServer = await startPreviewServer();
const testProcess = spawn(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${CONCURRENCY}`,
    ...listJourneyPaths(),
  ],
  { stdio: 'inherit' },
);
const [exitCode] = await once(testProcess, 'exit');
await stopServer();
process.exitCode = exitCode ?? 1;
