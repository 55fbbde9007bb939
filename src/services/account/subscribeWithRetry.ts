import type { ServerObserver } from '../../types/backend';
import type { Unsubscribe } from '../../types/device';
import { createBackoff } from '../../utils/createBackoff';
import { logWarning } from '../../utils/logWarning';

/** Firestore ends a listener at its first error; this starts it again with backoff. */
export const subscribeWithRetry = <Data>(
  subscribe: (observer: ServerObserver<Data>) => Unsubscribe,
  onData: (data: Data) => void
): Unsubscribe => {
  const backoff = createBackoff();
  let unsubscribe: Unsubscribe | undefined;

  const startSubscription = (): void => {
    unsubscribe = subscribe({
      onData: data => {
        backoff.reset();
        onData(data);
      },
      onError: error => {
        logWarning('A server subscription ended', error);
        backoff.scheduleRetry(startSubscription);
      },
    });
  };

  startSubscription();
  return () => {
    backoff.reset();
    unsubscribe?.();
  };
};
