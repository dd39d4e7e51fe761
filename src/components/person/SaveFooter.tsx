import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { InlineError } from '../ui/InlineError';
import type { PressHandler } from '../ui/Touchable';

interface SaveFooterProps {
  label: string;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: PressHandler;
}

/** Stays busy after a successful save, so that a tap while the screen closes saves nothing twice. */
export function SaveFooter({ label, mutation, onSave }: SaveFooterProps) {
  const { t } = useTranslation();
  const message = mutation.error && describeError(mutation.error, t);
  return (
    <Footer notice={<InlineError message={message} />}>
      <Button
        icon="checkmark"
        label={label}
        busy={mutation.isPending || mutation.isSuccess}
        onPress={onSave}
      />
    </Footer>
  );
}
