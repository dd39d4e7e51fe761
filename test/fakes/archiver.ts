import fs from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import type {
  ArchiveEntry,
  Archiver,
  ExtractOptions,
} from '../../src/services/archiver';
import type { FakeFileStore } from './fileStore';
import { assertPathIsUnused } from './fileStore';

function readDirectoryEntries(
  directory: string,
  prefix: string,
): Array<[string, Uint8Array]> {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap(child => {
    const path = join(directory, child.name);
    const name = prefix + child.name;
    return child.isDirectory()
      ? [
          [`${name}/`, new Uint8Array()],
          ...readDirectoryEntries(path, `${name}/`),
        ]
      : [[name, fs.readFileSync(path)]];
  });
}

/** Real zip files, laid out as react-native-zip-archive lays them out. */
export function createFakeArchiver(fileStore: FakeFileStore) {
  return {
    async createArchive(sourcePaths: string[], archivePath: string) {
      assertPathIsUnused(archivePath);
      const entries = sourcePaths.flatMap(path =>
        fs.statSync(path).isDirectory()
          ? readDirectoryEntries(path, '')
          : [[basename(path), fs.readFileSync(path)] as const],
      );
      const archive = zipSync(Object.fromEntries(entries), { level: 1 });
      fileStore.writeBytes(archivePath, archive);
    },

    async listEntries(archivePath: string) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fs.readFileSync(archivePath), {
        filter({ name, originalSize }) {
          const isDirectory = name.endsWith('/');
          entries.push({ name, byteCount: originalSize, isDirectory });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(
      archivePath: string,
      outputDirectory: string,
      { entryNames, onProgress }: ExtractOptions = {},
    ) {
      const selectedNames = entryNames && new Set(entryNames);
      const entries = Object.entries(
        unzipSync(fs.readFileSync(archivePath), {
          filter: ({ name }) => selectedNames?.has(name) ?? true,
        }),
      );
      if (entryNames?.length && entries.length === 0) {
        throw new Error(`entryNames match no entry of ${archivePath}`);
      }
      fs.mkdirSync(outputDirectory, { recursive: true });
      for (const [index, [name, bytes]] of entries.entries()) {
        const path = join(outputDirectory, name);
        if (!path.startsWith(`${resolve(outputDirectory)}/`)) {
          throw new Error(`Entry ${name} is outside ${outputDirectory}`);
        }
        if (name.endsWith('/')) {
          fs.mkdirSync(path, { recursive: true });
        } else {
          fs.mkdirSync(dirname(path), { recursive: true });
          fileStore.writeBytes(path, bytes);
        }
        onProgress?.((index + 1) / entries.length);
      }
    },
  } satisfies Archiver;
}
