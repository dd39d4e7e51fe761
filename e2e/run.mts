// Runs the journeys named on the command line, or all of them, against one
// production build of the preview. With PREVIEW_URL set, uses that server instead.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { build, preview } from 'vite';

const CONCURRENCY = 2;
const VITE_OPTIONS = {
  configFile: 'dev/vite.config.mts',
  logLevel: 'error',
} as const;

async function startServer() {
  await build(VITE_OPTIONS);
  return preview({ ...VITE_OPTIONS, preview: { port: 0 } });
}

function listJourneyPaths(): string[] {
  const requestedPaths = process.argv.slice(2);
  return requestedPaths.length > 0
    ? requestedPaths
    : readdirSync('e2e')
        .filter(name => name.endsWith('.test.ts'))
        .map(name => `e2e/${name}`);
}

const server = process.env.PREVIEW_URL ? null : await startServer();
const previewUrl = process.env.PREVIEW_URL || server?.resolvedUrls?.local[0];
const testProcess = spawn(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${CONCURRENCY}`,
    ...listJourneyPaths(),
  ],
  { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: previewUrl } },
);
const [exitCode] = await once(testProcess, 'exit');
await server?.close();
process.exitCode = exitCode ?? 1;
