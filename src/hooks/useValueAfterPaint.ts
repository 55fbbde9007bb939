import { startTransition, useEffect, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

/**
 * Follows `value` once the current frame is on screen, in an interruptible render. With
 * `useDeferredValue` alone, that render can start and commit ahead of the frame.
 */
export const useValueAfterPaint = <Value>(value: Value, initialValue: Value): Value => {
  const [paintedValue, setPaintedValue] = useState(initialValue);

  useEffect(() => runAfterPaint(() => startTransition(() => setPaintedValue(value))), [value]);

  return paintedValue;
};
