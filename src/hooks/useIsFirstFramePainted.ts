import { useEffect, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

export const useIsFirstFramePainted = (): boolean => {
  const [isPainted, setIsPainted] = useState(false);

  // Not a transition: each store update, such as a playback event, would restart its render.
  useEffect(() => runAfterPaint(() => setIsPainted(true)), []);

  return isPainted;
};
