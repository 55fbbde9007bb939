const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

export interface Backoff {
  /** Replaces a pending retry. Each call doubles the delay. */
  scheduleRetry(retry: () => void): void;
  /** Cancels a pending retry and returns to the first delay. */
  reset(): void;
}

export const createBackoff = (): Backoff => {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry: retry => {
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset: () => {
      clearTimeout(timer);
      delayMs = FIRST_DELAY_MS;
    },
  };
};
