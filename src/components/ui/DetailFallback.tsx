import { DetailSkeleton } from './DetailSkeleton';
import type { QueryFallbackProps } from './QueryFallback';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface DetailFallbackProps extends Pick<QueryFallbackProps, 'query'> {
  title: string;
  onBack: () => void;
}

/** A whole detail screen, for as long as the record that fills its header is not loaded. */
export function DetailFallback({ title, query, onBack }: DetailFallbackProps) {
  return (
    <Screen insetBottom>
      <StackHeader title={title} onBack={onBack} />
      <QueryFallback
        query={query}
        skeleton={<DetailSkeleton />}
        onBack={onBack}
      />
    </Screen>
  );
}
