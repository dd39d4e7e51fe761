import {
  useNavigation,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { runStaleCheck } from '../usecases/reminders/runStaleCheck';

/** Checks at launch and on each return to the foreground, and follows a tap on the notification. */
export function useStaleReminders(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();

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

  // A screen with unsaved changes stays. Its discard dialog could open over another
  // modal, which iOS refuses, leaving an invisible view that blocks every touch.
  const openStaleProjects = useEffectEvent(() => {
    if (Object.keys(preventedRoutes).length === 0) {
      navigation.navigate(
        'Tabs',
        { screen: 'Projects', params: { filter: 'stale' } },
        { pop: true },
      );
    }
  });

  useEffect(
    () => runtime.services.notifier.subscribeToPress(() => openStaleProjects()),
    [runtime],
  );
}
