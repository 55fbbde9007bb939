import { useState } from 'react';
import { logWarning } from '../utils/logWarning';

export type Action = () => Promise<unknown> | void;

interface PendingAction {
  isPending: boolean;
  /** Never rejects: the action's own state shows a failure. */
  runAction: () => Promise<void>;
}

/** `isPending` is true until the promise that `action` returns has settled. */
export const usePendingAction = (action: Action | undefined): PendingAction => {
  const [isPending, setIsPending] = useState(false);

  const runAction = async (): Promise<void> => {
    const task = action?.();
    if (!task) return;
    setIsPending(true);
    try {
      await task;
    } catch (error) {
      logWarning('A user action failed', error);
    }
    setIsPending(false);
  };

  return { isPending, runAction };
};
