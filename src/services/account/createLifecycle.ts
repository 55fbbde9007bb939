import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { ConnectionType } from '../../types/device';
import type { Services } from '../../types/services';
import { createEmitter } from '../../utils/createEmitter';
import { runDetached } from '../../utils/runDetached';

type Subscribe = (listener: () => void) => void;

/** The moments at which an open account does work. Every listener ends with the account. */
export interface Lifecycle {
  /** `connectionType` is a hint, `other` until the OS answers: always attempt a request. */
  connectivity: ReadonlyStore<{ connectionType: ConnectionType }>;
  /** Once, after the first screen is drawn. */
  onStart: Subscribe;
  /** On return from the background, but not from iOS's brief inactive state. */
  onForeground: Subscribe;
  onBackground: Subscribe;
  onReconnect: Subscribe;
  /** On start, foreground and reconnect. */
  onSyncOpportunity: Subscribe;
  onDispose: Subscribe;
  isDisposed(): boolean;
  start(): void;
  dispose(): void;
}

export const createLifecycle = ({ network, appState }: Services): Lifecycle => {
  const connectivity = createStore<{ connectionType: ConnectionType }>(() => ({
    connectionType: 'other',
  }));
  const started = createEmitter();
  const foregrounded = createEmitter();
  const backgrounded = createEmitter();
  const reconnected = createEmitter();
  const disposers: (() => void)[] = [];
  let isInBackground = appState.getActivity() === 'background';
  let isStarted = false;
  let isDisposed = false;

  const setConnectionType = (connectionType: ConnectionType): void => {
    const previousType = connectivity.getState().connectionType;
    if (isDisposed || connectionType === previousType) return;
    connectivity.setState({ connectionType });
    if (previousType === 'none') reconnected.emit();
  };

  const queryConnectionType = (): void =>
    runDetached('Network query', network.getConnectionType().then(setConnectionType));

  disposers.push(
    network.subscribe(setConnectionType),
    appState.subscribe(activity => {
      if (activity === 'background' && !isInBackground) {
        isInBackground = true;
        backgrounded.emit();
      } else if (activity === 'active' && isInBackground) {
        isInBackground = false;
        queryConnectionType();
        foregrounded.emit();
      }
    })
  );
  queryConnectionType();

  return {
    connectivity,
    onStart: started.subscribe,
    onForeground: foregrounded.subscribe,
    onBackground: backgrounded.subscribe,
    onReconnect: reconnected.subscribe,
    onSyncOpportunity: listener =>
      [started, foregrounded, reconnected].forEach(emitter => emitter.subscribe(listener)),
    onDispose: disposer => void disposers.push(disposer),
    isDisposed: () => isDisposed,
    start: () => {
      if (isStarted || isDisposed) return;
      isStarted = true;
      started.emit();
    },
    dispose: () => {
      isDisposed = true;
      // Last in, first out: a feature stops before the features that it uses.
      for (const disposer of disposers.splice(0).reverse()) disposer();
    },
  };
};
