import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import type { PermissionStatus } from '../services/permission';
import { createLocationWatch } from '../usecases/signatures/locationWatch';

/** A prompt that opens during the screen's transition freezes it halfway. */
const PROMPT_DELAY_MS = 500;

/** Watches the location while the screen is open. A new fix renders only the components that read `state`. */
export function useSignatureLocation() {
  const { services } = useRuntime();
  const { locationSource } = services;
  const [watch] = useState(() => createLocationWatch(services));
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    const markDenied = () => setPermission('denied');
    function checkPermission() {
      locationSource.getPermission().then(status => {
        if (status === 'granted') {
          setPermission(status);
        }
      }, markDenied);
    }

    checkPermission();
    const promptTimer = setTimeout(
      () => locationSource.requestPermission().then(setPermission, markDenied),
      PROMPT_DELAY_MS,
    );
    // The user may return from the system settings with the permission granted.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => {
      clearTimeout(promptTimer);
      subscription.remove();
    };
  }, [locationSource]);

  useEffect(() => {
    if (permission === 'denied') {
      watch.markDenied();
    }
    return permission === 'granted' ? watch.start() : undefined;
  }, [permission, watch]);

  return watch;
}
