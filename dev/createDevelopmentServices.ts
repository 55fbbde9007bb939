import type { Persistence } from 'firebase/auth';
import { version } from '../package.json';
import { createBackendServices } from '../src/services/firebase/createBackendServices';
import type { DeviceServices, Services } from '../src/types/services';
import { connectToEmulators } from './connectToEmulators';

/** Joins `deviceServices` with the real Firebase SDK, connected to the emulators. */
export const createDevelopmentServices = (
  deviceServices: DeviceServices,
  persistence: Persistence
): Services => ({
  ...deviceServices,
  ...createBackendServices(connectToEmulators(persistence, process.env.EXPO_PUBLIC_BACKEND_HOST)),
  config: {
    version,
    websiteUrl: 'https://school.example/',
    passwordResetUrl: 'https://school.example/reset-password',
  },
});
