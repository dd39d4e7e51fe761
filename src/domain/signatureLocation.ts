import type { LocationFix } from './coordinates';

/** An older fix may be from another place. */
export const MAX_FIX_AGE_MS = 60_000;
/** How long Confirm waits for a fix before it saves without one. */
export const FIX_TIMEOUT_MS = 3_000;

export type SignatureLocation =
  | { status: 'located'; fix: LocationFix }
  | { status: 'locating' | 'denied' | 'unavailable' };
