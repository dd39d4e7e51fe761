import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import type { LocationResult } from '../services/locationSource';

/** Long enough for a first GPS fix without a network, under open sky. */
const LOCATION_TIMEOUT_MS = 30_000;

/** `mutate` asks for permission, then reads one fix. */
export function useCurrentLocation() {
  const { locationSource } = useRuntime().services;
  return useMutation({
    async mutationFn(): Promise<LocationResult> {
      return (await locationSource.requestPermission()) === 'granted'
        ? locationSource.getCurrentLocation(LOCATION_TIMEOUT_MS)
        : { status: 'denied' };
    },
  });
}
