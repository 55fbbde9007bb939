import { LOOPBACK_HOST, PORTS } from '../environment';
import { seedDemoSchool } from '../school/seedDemoSchool';
import { getDemoAdmin } from './adminApp';
import { startEmulators } from './emulators';
import { createMediaServer } from './mediaServer';
import { listenAsService, type ServiceRunner } from './serviceRunner';

/** `clientHost` is the address under which clients reach this machine; media URLs contain it. */
export const startBackendServices = async (
  { signal, addService }: ServiceRunner,
  clientHost: string
): Promise<void> => {
  console.log('Starting the Firebase emulators…');
  addService(await startEmulators(signal));

  console.log('Seeding the demo school…');
  await seedDemoSchool(getDemoAdmin(), `http://${clientHost}:${PORTS.media}/media`, new Date());

  // The media server starts last, so its /ready route implies a seeded database.
  addService(await listenAsService(createMediaServer(), LOOPBACK_HOST, PORTS.media));
};
