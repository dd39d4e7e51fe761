import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { runStaleCheck } from '../usecases/reminders/runStaleCheck';

/** Checks at launch and on each return to the foreground, and follows a tap on the notification. */
export function useStaleReminders(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();

  useEffect(() => {
    // After a failure the banner still shows, and the next check tries again.
    const startCheck = () => runStaleCheck(runtime).catch(() => undefined);
    void startCheck();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void startCheck();
      }
    });
    return () => subscription.remove();
  }, [runtime]);

  useEffect(
    () =>
      runtime.services.notifier.subscribeToPress(() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Projects', params: { filter: 'stale' } },
          { pop: true },
        ),
      ),
    [runtime, navigation],
  );
}
