import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

export interface QueryFallbackProps {
  /** `data` is undefined while loading, and null when the record has been deleted. */
  query: { data: unknown; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  compact?: boolean;
  /** Leaves the screen of a deleted record. */
  onBack?: () => void;
}

/** What a screen or section shows in place of data: its error, its skeleton, or that the record is gone. */
export function QueryFallback({
  query,
  skeleton,
  compact,
  onBack,
}: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <ErrorState
        compact={compact}
        message={describeError(query.error, t)}
        onRetry={() => query.refetch()}
      />
    );
  }
  if (query.data !== null) {
    return skeleton;
  }
  return (
    <EmptyState
      icon="trash-outline"
      compact={compact}
      title={t('common.deleted.title')}
      message={t('common.deleted.message')}
    >
      {onBack && <Button label={t('common.deleted.back')} onPress={onBack} />}
    </EmptyState>
  );
}
