import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { applyDeviceLanguage } from '../i18n/createI18n';
import type { AppRuntime } from '../runtime';
import { RuntimeContext } from './RuntimeContext';
import { invalidateRecords } from './recordQueries';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: millisecondsInMinute,
        // A result lives only as long as its screen, so a form never starts from old values.
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const [queryClient] = useState(createQueryClient);

  // Android remounts the app in the same JavaScript runtime when the language changes.
  useLayoutEffect(() => {
    const { i18n, services } = runtime;
    applyDeviceLanguage(i18n, services.localeSource.getLanguageTag());
  }, [runtime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        // Results such as "Today" and the stale count depend on the clock.
        void invalidateRecords(queryClient);
      } else {
        void runtime.autosave.flushDrafts();
      }
    });
    return () => subscription.remove();
  }, [runtime, queryClient]);

  useEffect(
    () =>
      runtime.photoQueue.subscribeToSave(() => invalidateRecords(queryClient)),
    [runtime, queryClient],
  );

  // An import also changes the media directory, so every cached result is wrong.
  useEffect(
    () => runtime.importCount.subscribe(() => queryClient.clear()),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
