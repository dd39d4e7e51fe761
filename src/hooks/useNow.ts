import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useClock } from './useClock';

/** The time for "Today" and "Yesterday": read again on focus, on return to the foreground and every minute. */
export function useNow(): Date {
  const clock = useClock();
  const [now, setNow] = useState(() => clock.getNow());

  useFocusEffect(
    useCallback(() => {
      const updateNow = () => setNow(clock.getNow());
      updateNow();
      const timer = setInterval(updateNow, millisecondsInMinute);
      const subscription = AppState.addEventListener('change', updateNow);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [clock]),
  );

  return now;
}
