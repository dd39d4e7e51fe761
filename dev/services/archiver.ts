import type { UnzipFileInfo } from 'fflate';
import { strFromU8, unzipSync, Zip, ZipPassThrough } from 'fflate';
import type { Archiver } from '../../src/services/archiver';
import { getParentDirectory } from '../../src/usecases/media/mediaDirectory';
import type { BrowserFileStore } from './fileStore';

const FILES_PER_PROGRESS_EVENT = 200;

export function createArchiver(fileStore: BrowserFileStore): Archiver {
  async function readBytes(path: string) {
    const blob = await fileStore.readBlob(path);
    return new Uint8Array(await blob.arrayBuffer());
  }

  async function listSourceFiles(sourcePath: string) {
    const siblings = await fileStore.listDirectory(
      getParentDirectory(sourcePath),
    );
    const source = siblings.find(({ path }) => path === sourcePath);
    if (!source) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    if (!source.isDirectory) {
      return [source];
    }
    return fileStore
      .listFilePaths(sourcePath)
      .map(path => ({ name: path.slice(sourcePath.length + 1), path }));
  }

  return {
    async createArchive(sourcePaths, archivePath) {
      const files = await Promise.all(sourcePaths.map(listSourceFiles));
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      const zip = new Zip((error, chunk) => {
        if (error) {
          throw error;
        }
        chunks.push(chunk);
      });
      // Seeded files share blobs, so each blob is read once.
      const buffers = new Map<Blob, ArrayBuffer>();
      for (const { name, path } of files.flat()) {
        const blob = await fileStore.readBlob(path);
        const buffer = buffers.get(blob) ?? (await blob.arrayBuffer());
        buffers.set(blob, buffer);
        const entry = new ZipPassThrough(name);
        zip.add(entry);
        entry.push(new Uint8Array(buffer), true);
      }
      zip.end();
      await fileStore.writeBlob(archivePath, new Blob(chunks));
    },

    async listEntries(archivePath) {
      const entries: UnzipFileInfo[] = [];
      unzipSync(await readBytes(archivePath), {
        filter(entry) {
          entries.push(entry);
          return false;
        },
      });
      return entries.map(({ name, originalSize }) => ({
        name,
        byteCount: originalSize,
        isDirectory: name.endsWith('/'),
      }));
    },

    async extractArchive(archivePath, outputDirectory, options = {}) {
      const selectedNames = options.entryNames && new Set(options.entryNames);
      const files = Object.entries(
        unzipSync(await readBytes(archivePath), {
          filter: ({ name }) =>
            !name.endsWith('/') && (selectedNames?.has(name) ?? true),
        }),
      );
      await fileStore.makeDirectory(outputDirectory);
      // Equal files share a blob, which is stored once.
      const blobs = new Map<string, Blob>();
      for (const [index, [name, bytes]] of files.entries()) {
        if (name.split('/').includes('..')) {
          throw new Error(`entry ${name} is outside outputDirectory`);
        }
        const path = `${outputDirectory}/${name}`;
        await fileStore.makeDirectory(getParentDirectory(path));
        const digest = await computeDigest(bytes);
        const blob = blobs.get(digest) ?? new Blob([bytes]);
        blobs.set(digest, blob);
        await fileStore.writeBlob(path, blob);
        if (index % FILES_PER_PROGRESS_EVENT === 0) {
          options.onProgress?.(index / files.length);
        }
      }
      options.onProgress?.(1);
    },
  };
}

async function computeDigest(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return strFromU8(new Uint8Array(digest), true);
}
