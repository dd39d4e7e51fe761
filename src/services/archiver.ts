export interface ArchiveEntry {
  /** The path inside the archive. */
  name: string;
  /** The declared uncompressed size. */
  byteCount: number;
  isDirectory: boolean;
}

export interface ExtractOptions {
  /** Extracts only these entries. The phone compares every name with every entry, so keep it short. */
  entryNames?: string[];
  onProgress?: (fraction: number) => void;
}

/**
 * Zip files, streamed outside JavaScript. Methods reject with StorageFullError
 * when the disk is full, and a failure can leave partial output.
 */
export interface Archiver {
  /**
   * A source file goes to the archive root under its base name; a source
   * directory contributes its contents. `archivePath` must not exist.
   */
  createArchive(sourcePaths: string[], archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options?: ExtractOptions,
  ): Promise<void>;
}
