type BackupRefusalReason =
  | 'unreadableFile'
  | 'notZip'
  | 'damagedArchive'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidRecords'
  | 'missingFiles'
  | 'dataTooLarge'
  | 'tooManyEntries';

/** The chosen file cannot be imported. */
export class BackupRefusedError extends Error {
  name = 'BackupRefusedError';

  constructor(
    readonly reason: BackupRefusalReason,
    message: string,
  ) {
    super(message);
  }
}

/** Rows refer to files that the archive lacks and `missingFiles` does not list. */
export class IncompleteBackupError extends BackupRefusedError {
  name = 'IncompleteBackupError';

  constructor(readonly mediaPaths: readonly string[]) {
    super(
      'missingFiles',
      `archive lacks ${mediaPaths.length} referenced files, first ${mediaPaths[0]}`,
    );
  }
}
