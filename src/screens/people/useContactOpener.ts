import { useTranslation } from 'react-i18next';
import type { ContactHandler } from '../../components/person/ContactButton';
import { formatContact } from '../../components/person/formatContact';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { createEmailUrl } from '../../domain/email';
import { createPhoneUrl } from '../../domain/phone';
import { useUrlOpener } from '../../hooks/useUrlOpener';

/** Returns `openContact`, which hands a phone number or email to another app, or says why it cannot. */
export function useContactOpener(): ContactHandler {
  const { t } = useTranslation();
  const urlOpener = useUrlOpener();
  const showSnackbar = useSnackbar();

  return async (field, value) => {
    const url =
      field === 'phone' ? createPhoneUrl(value) : createEmailUrl(value);
    if (url === null) {
      showSnackbar({ message: t(`people.contact.${field}.invalid`) });
    } else if ((await urlOpener.openUrl(url)) === 'unavailable') {
      showSnackbar({
        message: t(`people.contact.${field}.noApp`, {
          value: formatContact(value),
        }),
      });
    }
  };
}
