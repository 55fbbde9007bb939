import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import type { AuthService, SignInResult } from '../../types/backend';
import type { FirebaseClients } from './connectFirebase';
import { getErrorCode, refreshToken } from './requests';

const RESULTS_BY_ERROR_CODE: Record<string, SignInResult> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'networkFailure',
};

export const createAuthService = ({ auth }: FirebaseClients): AuthService => ({
  signIn: (email, password) =>
    signInWithEmailAndPassword(auth, email, password).then(
      () => 'success',
      (error: unknown) => RESULTS_BY_ERROR_CODE[getErrorCode(error)] ?? 'unknownFailure'
    ),
  signOut: () => signOut(auth),
  getCurrentUser: () =>
    auth.currentUser && { uid: auth.currentUser.uid, email: auth.currentUser.email ?? '' },
  subscribe: onUserChange => onAuthStateChanged(auth, () => onUserChange()),
  refreshToken: () => refreshToken(auth),
});
