import type {
  DocumentPicker,
  DocumentPickResult,
} from '../../src/services/documentPicker';
import type { SharedFile } from '../../src/services/sharer';
import type { FakeFileStore, ReceivedFile } from './fileStore';
import { assertPathIsUnused, receiveFile } from './fileStore';
import type { Outcome } from './outcome';
import { settleOutcome } from './outcome';

export function createFakeDocumentPicker(fileStore: FakeFileStore) {
  const documentPicker = {
    /** The bytes of the file that the user chooses, or a result without a file. */
    pickOutcome: 'cancelled' as Outcome<
      Uint8Array | 'cancelled' | 'unreadable'
    >,
    saveOutcome: 'saved' as Outcome<'saved' | 'cancelled'>,
    pickCount: 0,
    /** Only the files that were saved. */
    savedFiles: [] as ReceivedFile[],

    async pickFile(targetPath: string): Promise<DocumentPickResult> {
      documentPicker.pickCount += 1;
      assertPathIsUnused(targetPath);
      const outcome = await settleOutcome(documentPicker.pickOutcome);
      if (typeof outcome === 'string') {
        return outcome;
      }
      if (outcome.length === 0) {
        return 'unreadable';
      }
      fileStore.writeBytes(targetPath, outcome);
      return 'picked';
    },
    async saveFile(file: SharedFile): Promise<'saved' | 'cancelled'> {
      const receivedFile = receiveFile(fileStore, file);
      const result = await settleOutcome(documentPicker.saveOutcome);
      if (result === 'saved') {
        documentPicker.savedFiles.push(receivedFile);
      }
      return result;
    },
  };
  return documentPicker satisfies DocumentPicker;
}
