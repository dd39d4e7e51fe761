import { useRuntime } from '../context/RuntimeContext';
import type {
  ExportDestination,
  ExportedBackup,
} from '../usecases/backup/exportBackup';
import { createBackup, deliverBackup } from '../usecases/backup/exportBackup';
import { useRecordMutation } from './useRecordMutation';

export type { ExportDestination, ExportedBackup };

export interface BackupDelivery {
  backup: ExportedBackup;
  destination: ExportDestination;
}

/** Two steps, because the progress dialog has to close before the system's own one opens. */
export function useBackupExport() {
  const runtime = useRuntime();
  const delivery = useRecordMutation(
    (context, { backup, destination }: BackupDelivery) =>
      deliverBackup(context, backup, destination),
  );
  return {
    createBackup: () => createBackup(runtime),
    deliverBackup: delivery.mutateAsync,
    isSaving: delivery.isPending && delivery.variables.destination === 'save',
  };
}
