import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DEMO_EMAILS, DEMO_PASSWORD, LOOPBACK_HOST, PORTS } from '../environment';
import { startBackendServices } from './backend';
import { spawnAsService } from './childProcess';
import { createLoopbackProxy, getLanAddress } from './lanAccess';
import { listenAsService, runServices, type Service } from './serviceRunner';

const POLL_INTERVAL_MS = 500;

const startMetro = (host: string): Promise<Service> => {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expoArguments = ['start', 'dev', '--port', String(PORTS.metro), hostOption];
  return spawnAsService(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    EXPO_PUBLIC_BACKEND_HOST: host,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
};

const isMetroRunning = (): Promise<boolean> =>
  fetch(`http://${LOOPBACK_HOST}:${PORTS.metro}/status`).then(
    response => response.ok,
    () => false
  );

const formatInstructions = (host: string): string => `
Waymark is running. Ctrl-C stops everything and resets the demo server's data.

  Preview   http://${host}:${PORTS.metro}

  Test logins (password: ${DEMO_PASSWORD})
    ${DEMO_EMAILS.oneTraining.padEnd(24)}one training, partly studied
    ${DEMO_EMAILS.twoTrainings.padEnd(24)}two trainings, one finished
    ${DEMO_EMAILS.classmate.padEnd(24)}in the same class as the student
    ${DEMO_EMAILS.noTraining.padEnd(24)}no training
`;

/** Waits for Metro, so the instructions appear below Expo's own start-up output. */
const printInstructionsWhenReady = async (host: string): Promise<void> => {
  do {
    await sleep(POLL_INTERVAL_MS);
  } while (!(await isMetroRunning()));
  console.log(formatInstructions(host));
};

void runServices(async runner => {
  const { values } = parseArgs({ options: { device: { type: 'boolean' } } });
  const host = values.device ? getLanAddress() : LOOPBACK_HOST;

  await startBackendServices(runner, host);
  if (host !== LOOPBACK_HOST) {
    for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.media]) {
      runner.addService(await listenAsService(createLoopbackProxy(port), host, port));
    }
    console.log(`Anyone on this network can now read and change the demo data at ${host}.`);
  }
  runner.addService(await startMetro(host));
  void printInstructionsWhenReady(host);
});
