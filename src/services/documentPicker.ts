import type { SharedFile } from './sharer';

/** `unreadable`: the provider could not supply the file, or it is empty. */
export type DocumentPickResult = 'picked' | 'cancelled' | 'unreadable';

/** Both methods reject with StorageFullError when the disk is full. */
export interface DocumentPicker {
  /** Lets the user choose any file, and copies it to `targetPath`, which must not exist. */
  pickFile(targetPath: string): Promise<DocumentPickResult>;
  /** Lets the user choose where a copy of the file goes. */
  saveFile(file: SharedFile): Promise<'saved' | 'cancelled'>;
}
