import type { FirebaseOptions } from 'firebase/app';
import { initializeApp } from 'firebase/app';
import type { Auth, Persistence } from 'firebase/auth';
import { initializeAuth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFirestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { getFunctions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export const connectFirebase = (
  options: FirebaseOptions,
  persistence: Persistence
): FirebaseClients => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
};
