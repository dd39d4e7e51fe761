import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { QueuedPhoto } from '../../domain/pendingPhoto';
import { useRemoveQueuedPhoto } from '../../hooks/useVisitPhotos';
import { describeError } from '../../i18n/describeError';

interface RemoveQueuedPhotoDialogProps {
  /** Null while the dialog is closed. */
  photo: QueuedPhoto | null;
  onClose: () => void;
}

export function RemoveQueuedPhotoDialog({
  photo,
  onClose,
}: RemoveQueuedPhotoDialogProps) {
  const { t } = useTranslation();
  const removal = useRemoveQueuedPhoto();
  return (
    <ConfirmDialog
      destructive
      visible={photo !== null}
      title={t('visits.photos.removeTitle')}
      message={t('visits.photos.removeMessage')}
      confirmLabel={t('common.actions.remove')}
      busy={removal.isPending}
      error={removal.error && describeError(removal.error, t)}
      onConfirm={() => photo && removal.mutate(photo, { onSuccess: onClose })}
      onClose={onClose}
      onClosed={removal.reset}
    />
  );
}
