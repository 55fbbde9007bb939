/**
 * Calls `callback` once the current frame is on screen, which on Android is never in the
 * background. Returns a function that cancels the call.
 */
export const runAfterPaint = (callback: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};
