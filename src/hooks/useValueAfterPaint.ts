import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` once the current frame is on screen, in an interruptible render. With
 * `useDeferredValue` alone, that render can start and commit ahead of the frame.
 */
export const useValueAfterPaint = <Value>(value: Value, initialValue: Value): Value => {
  const [paintedValue, setPaintedValue] = useState(initialValue);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPaintedValue(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);

  return paintedValue;
};

export const useIsFirstFramePainted = (): boolean => useValueAfterPaint(true, false);
