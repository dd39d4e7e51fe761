import type { RecordSet } from './entities';

export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_DATA_FILE_NAME = 'data.json';
export const BACKUP_MIME_TYPE = 'application/zip';
export const MEDIA_SUBDIRECTORIES = ['photos', 'signatures'] as const;

/** Import checks these against the entry list, before it extracts anything. */
export const BACKUP_LIMITS = {
  dataByteCount: 100_000_000,
  entryCount: 500_000,
} as const;

/** What `data.json` holds. */
export interface BackupContent {
  exportedAt: string;
  records: RecordSet;
  /** Media paths of rows whose files the exporting phone no longer had. */
  missingFiles: string[];
}

export interface RecordCounts {
  projects: number;
  visits: number;
  photos: number;
  signatures: number;
  people: number;
  visitTypes: number;
}

/** The records that an import would replace. */
export interface PhoneSummary {
  counts: RecordCounts;
  /** Visits started, edited or signed after the backup was made. */
  newerVisitCount: number;
}

export function countRecords(records: RecordSet): RecordCounts {
  return {
    projects: records.projects.length,
    visits: records.visits.length,
    photos: records.photos.length,
    signatures: records.attendances.length,
    people: records.people.length,
    visitTypes: records.visitTypes.length,
  };
}

export function listReferencedPaths(records: RecordSet): string[] {
  return [
    ...records.photos.flatMap(({ originalPath, markedPath }) =>
      markedPath === null ? [originalPath] : [originalPath, markedPath],
    ),
    ...records.attendances.map(attendance => attendance.signaturePath),
  ];
}

export function serializeBackup({
  exportedAt,
  records,
  missingFiles,
}: BackupContent): string {
  return JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    ...records,
    // On the phone that imports this backup, it is the latest one.
    settings: [{ ...records.settings, lastBackupAt: exportedAt }],
    missingFiles,
  });
}
