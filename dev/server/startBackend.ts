import { LOOPBACK_HOST, PORTS } from '../environment';
import { startBackendServices } from './backend';
import { runServices } from './serviceRunner';

void runServices(async runner => {
  await startBackendServices(runner, LOOPBACK_HOST);
  console.log(`The backend is ready: http://${LOOPBACK_HOST}:${PORTS.media}/ready`);
});
