import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { DialogProps } from './Dialog';
import { Dialog } from './Dialog';
import { InlineError } from './InlineError';
import type { PressHandler } from './Touchable';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The action is running, so the dialog cannot be closed. */
  busy?: boolean;

  error?: string | null;
  onConfirm: PressHandler;
}

/** The props that a dialog with its own wording leaves to its caller. */
export type ConfirmationProps = Pick<
  ConfirmDialogProps,
  'visible' | 'busy' | 'error' | 'onConfirm' | 'onClose' | 'onClosed'
>;

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,

  error,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function closeUnlessBusy() {
    if (!busy) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={closeUnlessBusy}
      actions={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            disabled={busy}
            onPress={onClose}
          />
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            busy={busy}

            onPress={onConfirm}
          />
        </>
      }
    >
      {children}
      <InlineError message={error} />
    </Dialog>
  );
}
