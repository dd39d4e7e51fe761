import type { TFunction } from 'i18next';
import { isolateText } from '../../i18n/bidi';
import type { SnackbarContent } from '../ui/Snackbar';

export function createRemovalSnackbar(
  label: string,
  onUndo: () => void,
  t: TFunction,
): SnackbarContent {
  return {
    message: t('visitTypes.items.removed', { label: isolateText(label) }),
    messageLineCount: 2,
    action: { label: t('common.actions.undo'), onPress: onUndo },
  };
}
