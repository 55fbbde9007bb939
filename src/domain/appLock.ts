const LOCK_AFTER_MS = 60_000;

/** A clock that moved back also locks, because the real time away is unknown. */
export const shouldLockOnReturn = (backgroundedAt: number, now: number): boolean =>
  now < backgroundedAt || now - backgroundedAt >= LOCK_AFTER_MS;
