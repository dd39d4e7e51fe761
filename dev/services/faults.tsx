import { BACKUP_LIMITS } from '../../src/domain/backupFormat';
import { StorageFullError } from '../../src/domain/errors';
import type { AppServices } from '../../src/services/appServices';

/** A `stalled` call never settles, which holds the app in its busy state. */
export type Fault =
  | 'stalledDatabase'
  | 'stalledPageRead'
  | 'failedRead'
  | 'fullStorage'
  | 'stalledResize'
  | 'stalledPdf'
  | 'failedPdf'
  | 'stalledFileStore'
  | 'failedDateInput'
  | 'failedUtcOffset'
  | 'oversizedEntries'
  | 'excessEntries';

export class InjectedError extends Error {}

const WRITE = /^\s*(INSERT|UPDATE|DELETE)\b/i;
const READ = /^\s*(SELECT|WITH)\b/i;

/** Wraps `services` so that they stall or fail while `faults` holds the matching fault. */
export function injectFaults(
  services: AppServices,
  faults: ReadonlySet<Fault>,
): AppServices {
  const {
    archiver,
    clock,
    sqliteDriver,
    imageResizer,
    pdfRenderer,
    fileStore,
  } = services;

  async function stallOn(fault: Fault) {
    if (faults.has(fault)) {
      await new Promise(() => {});
    }
  }

  function throwOn(fault: Fault) {
    if (faults.has(fault)) {
      const ErrorClass =
        fault === 'fullStorage' ? StorageFullError : InjectedError;
      throw new ErrorClass(`fault ${fault} is injected`);
    }
  }

  return {
    ...services,
    sqliteDriver: {
      ...sqliteDriver,
      async open(databaseName) {
        throwOn('fullStorage');
        const connection = await sqliteDriver.open(databaseName);
        return {
          ...connection,
          async execute(sql, parameters) {
            await stallOn('stalledDatabase');
            if (sql.includes('OFFSET')) {
              await stallOn('stalledPageRead');
            }
            if (READ.test(sql)) {
              throwOn('failedRead');
            } else if (WRITE.test(sql)) {
              throwOn('fullStorage');
            }
            return connection.execute(sql, parameters);
          },
        };
      },
    },
    imageResizer: {
      async resizeImage(...resizeArguments) {
        await stallOn('stalledResize');
        return imageResizer.resizeImage(...resizeArguments);
      },
    },
    pdfRenderer: {
      ...pdfRenderer,
      async renderPdf(...renderArguments) {
        await stallOn('stalledPdf');
        throwOn('failedPdf');
        return pdfRenderer.renderPdf(...renderArguments);
      },
    },
    fileStore: {
      ...fileStore,
      async getByteCount(path) {
        return faults.has('oversizedEntries') && path.endsWith('/data.json')
          ? BACKUP_LIMITS.dataByteCount + 1
          : fileStore.getByteCount(path);
      },
      async getFreeByteCount() {
        await stallOn('stalledFileStore');
        return faults.has('fullStorage') ? 0 : fileStore.getFreeByteCount();
      },
    },
    archiver: {
      ...archiver,
      async listEntries(archivePath) {
        const entries = await archiver.listEntries(archivePath);
        if (faults.has('oversizedEntries')) {
          const byteCount = BACKUP_LIMITS.dataByteCount + 1;
          return entries.map(entry => ({ ...entry, byteCount }));
        }
        if (faults.has('excessEntries')) {
          const entry = { name: 'photos/', byteCount: 0, isDirectory: true };
          return entries.concat(Array(BACKUP_LIMITS.entryCount).fill(entry));
        }
        return entries;
      },
    },
    clock: {
      ...clock,
      getUtcOffsetMinutes(instant) {
        throwOn('failedUtcOffset');
        return clock.getUtcOffsetMinutes(instant);
      },
    },
    DateTimeInput(props) {
      throwOn('failedDateInput');
      return <services.DateTimeInput {...props} />;
    },
  };
}
