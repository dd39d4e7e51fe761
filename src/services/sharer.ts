export interface SharedFile {
  /** Inside the cache directory. The receiver sees its base name. */
  path: string;
  mimeType: string;
}

export interface Sharer {
  /** The receiver reads the file later, so it must outlive this call. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
}
