import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { useDatabaseStatus } from '../../hooks/useDatabaseStatus';
import { describeError } from '../../i18n/describeError';

/** Shows `children` once the database is open and migrated. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { status, error, retry } = useDatabaseStatus();
  if (status === 'success') {
    return children;
  }
  return (
    <Screen insetTop insetBottom>
      {error && (
        <ErrorState message={describeError(error, t)} onRetry={retry} />
      )}
    </Screen>
  );
}
