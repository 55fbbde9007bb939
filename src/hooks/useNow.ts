import { startTransition, useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * The time, renewed at each multiple of `intervalMs` and on foreground. The default renews it on
 * the minute, and so at midnight.
 */
export const useNow = (intervalMs = 60_000): number => {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = (): void => {
      clearTimeout(timer);
      timer = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    };
    const handleTick = (): void => {
      // Every mounted tab renders on a tick, which must not delay a tap or a keystroke.
      startTransition(() => setNow(Date.now()));
      scheduleTick();
    };
    const unsubscribe = appState.subscribe(activity => {
      if (activity === 'active') handleTick();
    });

    scheduleTick();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);

  return now;
};
