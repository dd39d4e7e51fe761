import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories: string[] = [];

/** The directory is deleted after the test. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'jawla-'));
  directories.push(directory);
  return directory;
}

afterEach(() => {
  for (const directory of directories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
});
