import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';

function RouteFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen insetTop insetBottom>
      <ErrorState
        title={t('backup.recovery.screenErrorTitle')}
        message={t('backup.recovery.crashMessage')}
        onRetry={() => resetErrorBoundary()}
      >
        {navigation.canGoBack() && (
          <Button
            variant="secondary"
            label={t('common.deleted.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ErrorState>
    </Screen>
  );
}

function AppFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen insetTop insetBottom>
      <ErrorState
        title={t('backup.recovery.appErrorTitle')}
        message={t('backup.recovery.crashMessage')}
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a render error replaces only its own route. */
export function renderRouteBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={RouteFallback}>{children}</ErrorBoundary>
  );
}

/** For errors outside any route. Retry starts again from the project list. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={AppFallback}>{children}</ErrorBoundary>
  );
}
