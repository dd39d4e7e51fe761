export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  byteCount: number;
  modifiedAt: Date;
}

/**
 * The app's private files. Paths are absolute and have no `file://` scheme.
 * A write rejects with StorageFullError when the disk is full, and may leave a
 * partial file. Writes and moves need an existing parent directory.
 */
export interface FileStore {
  readonly documentDirectory: string;
  /** The system may empty it. Sharer can expose only files inside it. */
  readonly cacheDirectory: string;
  /** Creates missing parents, accepts an existing directory, and excludes it from iCloud. */
  makeDirectory(path: string): Promise<void>;
  /** Lists direct children; a missing directory has none. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves to null when the file is missing. */
  getByteCount(path: string): Promise<number | null>;
  /** A URI that Image and Skia can load, or null when the file is missing. */
  getFileUri(path: string): Promise<string | null>;
  readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  /** Reads at most the first `byteCount` bytes, as base64. */
  readFileStart(path: string, byteCount: number): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  /** Moves a file or a directory. `targetPath` must not exist: Android overwrites it and iOS rejects. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree; a missing path counts as deleted. */
  deletePath(path: string): Promise<void>;
  /** An estimate that can include reserved blocks. */
  getFreeByteCount(): Promise<number>;
  /** Reads a file of assets/fonts/ from the app bundle, as base64. */
  readBundledFont(fileName: string): Promise<string>;
}
