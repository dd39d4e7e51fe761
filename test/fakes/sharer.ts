import type { SharedFile, Sharer } from '../../src/services/sharer';
import type { FakeFileStore, ReceivedFile } from './fileStore';
import { receiveFile } from './fileStore';
import type { Outcome } from './outcome';
import { settleOutcome } from './outcome';

export function createFakeSharer(fileStore: FakeFileStore) {
  const sharer = {
    outcome: 'shared' as Outcome<'shared' | 'cancelled'>,
    /** Every file offered to the share sheet, whatever the outcome. */
    sharedFiles: [] as ReceivedFile[],

    async shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
      sharer.sharedFiles.push(receiveFile(fileStore, file));
      return settleOutcome(sharer.outcome);
    },
  };
  return sharer satisfies Sharer;
}
