import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  message?: string;
  onClose: () => void;
  /** Called once the dialog has closed, because it removes the screen under it. */
  onDiscard: () => void;
}

export function DiscardDialog({
  visible,
  message,
  onClose,
  onDiscard,
}: DiscardDialogProps) {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  function confirmDiscard() {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed() {
    if (isConfirmed.current) {
      isConfirmed.current = false;
      onDiscard();
    }
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={confirmDiscard}
      onClose={onClose}
      onClosed={handleClosed}
    />
  );
}
