interface Throttle {
  /** Runs the task now, or once more after the current run and its interval. */
  requestRun(): void;
  cancel(): void;
}

/** `intervalMs` starts when `runTask` resolves, so runs never overlap. It must not reject. */
export const createThrottle = (runTask: () => Promise<unknown>, intervalMs: number): Throttle => {
  let isBlocked = false;
  let isRunQueued = false;
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const endInterval = (): void => {
    isBlocked = false;
    if (isRunQueued) requestRun();
  };

  const requestRun = (): void => {
    isRunQueued = isBlocked;
    if (isBlocked || isCancelled) return;
    isBlocked = true;
    void runTask().then(() => {
      if (!isCancelled) timer = setTimeout(endInterval, intervalMs);
    });
  };

  return {
    requestRun,
    cancel: () => {
      isCancelled = true;
      clearTimeout(timer);
    },
  };
};
