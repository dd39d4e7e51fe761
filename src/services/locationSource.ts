import type { LocationFix } from '../domain/coordinates';
import type { PermissionStatus } from './permission';

export type LocationResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'denied' | 'unavailable' | 'timeout' };

/** Only requestPermission shows a prompt. */
export interface LocationSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Always settles within `timeoutMs`. */
  getCurrentLocation(timeoutMs: number): Promise<LocationResult>;
  /** May never call `listener`. Returns the function that stops the watch. */
  watchLocation(listener: (result: LocationResult) => void): () => void;
}
