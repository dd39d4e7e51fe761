import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { Button } from './Button';
import { Footer } from './Footer';
import { InlineError } from './InlineError';
import type { PressHandler } from './Touchable';

interface SaveFooterProps {
  label?: string;
  disabled?: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: PressHandler;
}

/**
 * A form's Save button and its failure. It stays busy after a successful save,
 * so that a tap while the screen closes saves nothing twice.
 */
export function SaveFooter({
  label,
  disabled,
  mutation,
  onSave,
}: SaveFooterProps) {
  const { t } = useTranslation();
  const message = mutation.error && describeError(mutation.error, t);
  return (
    <Footer notice={<InlineError message={message} />}>
      <Button
        icon="checkmark"
        label={label ?? t('common.actions.save')}
        disabled={disabled}
        busy={mutation.isPending || mutation.isSuccess}
        onPress={onSave}
      />
    </Footer>
  );
}
