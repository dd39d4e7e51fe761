import type { ReactNode } from 'react';
import { Screen } from '../../components/ui/Screen';
import { useDatabaseStatus } from '../../hooks/useDatabaseStatus';
import { DatabaseFailure } from './DatabaseFailure';

/** Shows `children` once the database is open and migrated. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const { status, error, retry } = useDatabaseStatus();
  if (status === 'success') {
    return children;
  }
  return (
    <Screen insetTop insetBottom>
      {error && <DatabaseFailure error={error} onRetry={() => retry()} />}
    </Screen>
  );
}
