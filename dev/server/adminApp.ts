import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { DEMO_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../environment';

export interface DemoAdmin {
  auth: Auth;
  firestore: Firestore;
}

/** Directs the Admin SDK to the emulators and stops its probe for Google's metadata server. */
export const EMULATOR_VARIABLES = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Functions run only in the default project; another `projectId` is an isolated database. */
export const getDemoAdmin = (projectId = DEMO_PROJECT_ID): DemoAdmin => {
  Object.assign(process.env, EMULATOR_VARIABLES);
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
};
