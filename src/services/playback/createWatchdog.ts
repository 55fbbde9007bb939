export interface Watchdog {
  /** Replaces a running timeout. */
  start(timeoutMs: number): void;
  cancel(): void;
  /** Call it on each player event, because Android runs no JS timer in the background. */
  checkDeadline(): void;
}

export const createWatchdog = (onTimeout: () => void): Watchdog => {
  let deadline = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancel = (): void => {
    deadline = Infinity;
    clearTimeout(timer);
  };

  const handleDeadline = (): void => {
    cancel();
    onTimeout();
  };

  return {
    cancel,
    start: timeoutMs => {
      cancel();
      deadline = Date.now() + timeoutMs;
      timer = setTimeout(handleDeadline, timeoutMs);
    },
    checkDeadline: () => {
      if (Date.now() >= deadline) handleDeadline();
    },
  };
};
