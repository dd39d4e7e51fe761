export interface ResizeOptions {
  maxSidePx: number;
  /** JPEG quality, an integer from 0 to 100. */
  quality: number;
}

export interface ResizedImage {
  /** A new file in the cache directory, which the caller moves or deletes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata, never enlarged or cropped.
   * Rejects when the source is not a readable image, and with StorageFullError.
   */
  resizeImage(
    sourcePath: string,
    options: ResizeOptions,
  ): Promise<ResizedImage>;
}
