import type { DialogProps } from './Dialog';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

type ProgressDialogProps = Pick<
  DialogProps,
  'visible' | 'title' | 'message' | 'onClosed'
>;

/** For work of unknown length, which the user cannot cancel. */
export function ProgressDialog(dialogProps: ProgressDialogProps) {
  // Not animated: quick work would end mid-animation, when iOS can ignore a dismissal.
  return (
    <Dialog {...dialogProps} animated={false} onClose={() => {}}>
      <ProgressBar label={dialogProps.title} />
    </Dialog>
  );
}
