import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { ServerObserver } from '../../types/backend';
import { runDetached } from '../../utils/runDetached';
import type { FirebaseClients } from './connectFirebase';

export const REQUEST_TIMEOUT_MS = 15_000;

export const getErrorCode = (error: unknown): string =>
  error instanceof FirebaseError ? error.code : '';

export const refreshToken = async (auth: Auth): Promise<void> => {
  await auth.currentUser?.getIdToken(true);
};

// A refusal can mean a revoked session, which Auth notices only when it refreshes the token.
const refreshTokenOnRefusal = (auth: Auth, error: unknown): void => {
  if (/(permission-denied|unauthenticated)$/.test(getErrorCode(error))) {
    runDetached('Token refresh', refreshToken(auth));
  }
};

export const awaitRequest = <Result>(auth: Auth, request: Promise<Result>): Promise<Result> =>
  request.catch((error: unknown) => {
    refreshTokenOnRefusal(auth, error);
    throw error;
  });

export const createErrorHandler =
  (auth: Auth, observer: Pick<ServerObserver<never>, 'onError'>) =>
  (error: unknown): void => {
    refreshTokenOnRefusal(auth, error);
    observer.onError(error);
  };

export const callFunction = async (
  { auth, functions }: FirebaseClients,
  name: string,
  input?: object
): Promise<unknown> => {
  const callable = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
  return (await awaitRequest(auth, callable(input))).data;
};
