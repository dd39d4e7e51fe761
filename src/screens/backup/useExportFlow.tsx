import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ProgressDialog } from '../../components/ui/ProgressDialog';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import type {
  BackupDelivery,
  ExportDestination,
  ExportedBackup,
} from '../../hooks/useBackupExport';
import { useBackupExport } from '../../hooks/useBackupExport';
import { describeBackupError } from '../../i18n/describeBackupError';

/** `built` and `buildFailed` last while the progress dialog closes. */
type ExportState =
  | { step: 'idle' | 'building' }
  | { step: 'built'; delivery: BackupDelivery }
  | { step: 'buildFailed'; error: unknown }
  | { step: 'notice'; title: string; message: string };

function describeWarnings(backup: ExportedBackup, t: TFunction): string {
  return [
    backup.exceedsImportLimits && t('backup.export.overLimit'),
    backup.hasUnsavedWork && t('backup.export.unsavedWork'),
    backup.missingFileCount > 0 &&
      t('backup.export.missingFiles', { count: backup.missingFileCount }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function useExportFlow() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { createBackup, deliverBackup, isSaving } = useBackupExport();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const resetExport = () => setState({ step: 'idle' });

  function startExport(destination: ExportDestination) {
    if (state.step !== 'idle') {
      return;
    }
    setState({ step: 'building' });
    createBackup().then(
      backup => setState({ step: 'built', delivery: { backup, destination } }),
      (error: unknown) => setState({ step: 'buildFailed', error }),
    );
  }

  function showFailure(error: unknown) {
    setState({
      step: 'notice',
      title: t('backup.export.failed'),
      message: describeBackupError(error, t),
    });
  }

  async function finishExport(delivery: BackupDelivery) {
    const result = await deliverBackup(delivery);
    if (result === 'cancelled') {
      return;
    }
    const title = t(`backup.export.${result}`);
    const message = describeWarnings(delivery.backup, t);
    if (message) {
      setState({ step: 'notice', title, message });
    } else {
      showSnackbar({ message: title });
    }
  }

  function handleProgressClosed() {
    if (state.step === 'built') {
      resetExport();
      finishExport(state.delivery).catch(showFailure);
    } else if (state.step === 'buildFailed') {
      showFailure(state.error);
    }
  }

  const notice = state.step === 'notice' ? state : null;
  const exportDialogs = (
    <>
      <ProgressDialog
        visible={state.step === 'building'}
        title={t('backup.export.progress')}
        message={t('backup.keepOpen')}
        onClosed={handleProgressClosed}
      />
      <Dialog
        visible={notice !== null}
        title={notice?.title ?? t('backup.export.action')}
        message={notice?.message}
        onClose={resetExport}
        actions={
          <Button label={t('common.actions.close')} onPress={resetExport} />
        }
      />
    </>
  );
  return { startExport, isSaving, exportDialogs };
}
