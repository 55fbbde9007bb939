import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase, type FirebaseClients } from '../src/services/firebase/connectFirebase';
import { DEMO_PROJECT_ID, LOOPBACK_HOST, PORTS } from './environment';

export const connectToEmulators = (
  persistence: Persistence,
  host = LOOPBACK_HOST
): FirebaseClients => {
  const clients = connectFirebase({ projectId: DEMO_PROJECT_ID, apiKey: 'demo' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return clients;
};
