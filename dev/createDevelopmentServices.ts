import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { version } from '../package.json';
import { connectFirebase } from '../src/services/firebase/connectFirebase';
import { createBackendServices } from '../src/services/firebase/createBackendServices';
import type { DeviceServices, Services } from '../src/types/services';
import { DEMO_PROJECT_ID, LOOPBACK_HOST, PORTS } from './environment';

/** Joins `deviceServices` with the real Firebase SDK, connected to the emulators. */
export const createDevelopmentServices = (
  deviceServices: DeviceServices,
  persistence: Persistence
): Services => {
  const host = process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK_HOST;
  const clients = connectFirebase({ projectId: DEMO_PROJECT_ID, apiKey: 'demo' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);

  return {
    ...deviceServices,
    ...createBackendServices(clients),
    config: {
      version,
      websiteUrl: 'https://school.example/',
      passwordResetUrl: 'https://school.example/reset-password',
    },
  };
};
