import type { DirectoryEntry } from './fileStore';

export type PhotoPickResult =
  /** `paths` are temporary FileStore files that the caller deletes. One can be unreadable. */
  | { status: 'picked'; paths: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** Older Android pickers ignore `maxCount` and can return more. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Every temporary file of the picker, including a capture whose result was lost with the process. */
  listTemporaryFiles(): Promise<DirectoryEntry[]>;
}
