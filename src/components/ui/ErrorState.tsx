import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

interface ErrorStateProps {
  title?: string;
  message: string;
  compact?: boolean;
  onRetry: PressHandler;
  /** Further actions, below Retry. */
  children?: ReactNode;
}

export function ErrorState({
  title,
  onRetry,
  children,
  ...stateProps
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('ui.errorTitle')}
    >
      <Button
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
