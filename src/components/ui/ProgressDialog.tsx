import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { DialogProps } from './Dialog';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps extends Pick<
  DialogProps,
  'visible' | 'title' | 'message' | 'onClosed'
> {
  /** From 0 to 1. Omit it while the total is unknown. */
  progress?: number;
  /** Without it, the user cannot close the dialog. */
  onCancel?: () => void;
}

export function ProgressDialog({
  progress,
  onCancel,
  ...dialogProps
}: ProgressDialogProps) {
  const { t } = useTranslation();
  // Not animated: quick work would end mid-animation, when iOS can ignore a dismissal.
  return (
    <Dialog
      {...dialogProps}
      animated={false}
      onClose={() => onCancel?.()}
      actions={
        onCancel && (
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            onPress={onCancel}
          />
        )
      }
    >
      <ProgressBar label={dialogProps.title} progress={progress} />
    </Dialog>
  );
}
