import { DownloadError } from './downloadError';

export interface Cancellation {
  /** `pause` keeps the received bytes for a later attempt; `discard` does not. */
  request(mode: 'pause' | 'discard'): void;
  getMode(): 'pause' | 'discard' | undefined;
  throwIfRequested(): void;
  /** Settles as `task` does, or rejects at once when a cancellation is requested. */
  race<Result>(task: Promise<Result>): Promise<Result>;
}

export const createCancellation = (): Cancellation => {
  const error = new DownloadError('cancelled', 'The download was cancelled');
  let mode: ReturnType<Cancellation['getMode']>;
  let notifyRequested: () => void;
  const requested = new Promise<void>(resolve => (notifyRequested = resolve));

  return {
    request: requestedMode => {
      if (mode !== 'discard') mode = requestedMode;
      notifyRequested();
    },
    getMode: () => mode,
    throwIfRequested: () => {
      if (mode) throw error;
    },
    race: task => Promise.race([requested.then(() => Promise.reject(error)), task]),
  };
};
