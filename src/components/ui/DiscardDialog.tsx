import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { useDeferredAction } from './useDeferredAction';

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
  const { deferAction, runAction } = useDeferredAction();

  function confirmDiscard() {
    deferAction(onDiscard);
    onClose();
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
      onClosed={runAction}
    />
  );
}
