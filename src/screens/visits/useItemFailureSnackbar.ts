import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';

/** Reports a failed write of the checklist item named `label`. */
export function useItemFailureSnackbar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function showFailure(label: string, error: unknown) {
    showSnackbar({
      message: t('visits.checklist.changeNotSaved', {
        label: isolateText(label),
        cause: describeError(error, t),
      }),
    });
  }

  /** For a failure that the screen shows by itself while it is focused. */
  function showFailureIfUnfocused(label: string, error: unknown) {
    if (!navigation.isFocused()) {
      showFailure(label, error);
    }
  }

  return { showFailure, showFailureIfUnfocused };
}
