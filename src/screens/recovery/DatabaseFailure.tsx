import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import type { PressHandler } from '../../components/ui/Touchable';
import { NewerDatabaseError, StorageFullError } from '../../domain/errors';
import { useLeftoverDeletion } from '../../hooks/useLaunchRecovery';
import { useImportFlow } from '../backup/useImportFlow';

interface DatabaseFailureProps {
  error: Error;
  onRetry: PressHandler;
}

/** Import is offered only for damage: a newer or full database still holds good records. */
export function DatabaseFailure({ error, onRetry }: DatabaseFailureProps) {
  const { t } = useTranslation();
  const { startImport, isPicking } = useImportFlow();
  useLeftoverDeletion();

  if (error instanceof NewerDatabaseError) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('backup.recovery.updateTitle')}
        message={t('backup.recovery.updateMessage')}
      />
    );
  }
  if (error instanceof StorageFullError) {
    return (
      <ErrorState
        title={t('backup.recovery.storageFullTitle')}
        message={t('common.errors.storageFull')}
        onRetry={onRetry}
      />
    );
  }
  return (
    <ErrorState
      title={t('backup.recovery.unreadableTitle')}
      message={t('backup.recovery.unreadableMessage')}
      onRetry={onRetry}
    >
      <Button
        variant="secondary"
        label={t('backup.import.action')}
        busy={isPicking}
        onPress={startImport}
      />
    </ErrorState>
  );
}
