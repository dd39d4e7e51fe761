import { useTranslation } from 'react-i18next';
import type { ConfirmationProps } from '../ui/ConfirmDialog';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function RemoveQueuedPhotoDialog(dialogProps: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      title={t('visits.photos.removeTitle')}
      message={t('visits.photos.removeMessage')}
      confirmLabel={t('common.actions.remove')}
    />
  );
}
