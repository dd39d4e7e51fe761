import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { useAutosaveFailure } from '../hooks/useAutosaveStatus';
import { describeError } from '../i18n/describeError';

/** A write can fail after its screen has closed, so the failure is shown wherever the user is. */
export function useAutosaveAlert(): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { error, retry } = useAutosaveFailure();

  useEffect(() => {
    if (error) {
      showSnackbar({
        message: t('common.textNotSaved', { cause: describeError(error, t) }),
        action: { label: t('common.actions.retry'), onPress: retry },
      });
    }
  }, [error, retry, showSnackbar, t]);
}
