import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SnackbarProvider } from '../../src/components/ui/SnackbarProvider';
import { createI18n } from '../../src/i18n/createI18n';

/** Renders a view with the providers that the shared UI parts need. */
export function renderComponent(element, { locale = 'en' } = {}) {
  const i18n = createI18n(locale);
  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </I18nextProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
