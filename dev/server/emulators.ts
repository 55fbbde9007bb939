import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { DEMO_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../environment';
import { EMULATOR_VARIABLES } from './adminApp';
import { ROOT_DIRECTORY, type Service } from './serviceRunner';

const LOG_PATH = path.join(ROOT_DIRECTORY, 'emulators.log');
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;
const READY_MARKER = 'EMULATORS_READY';
// The CLI runs this once the emulators are up, and stops them when it exits. It exits when its
// stdin closes, so no Java process is orphaned even if this process gets SIGKILL.
const KEEP_ALIVE_COMMAND = `node -e "console.log('${READY_MARKER}'); process.stdin.resume()"`;

const PREREQUISITES = {
  java: 'Install a JDK, version 17 or later; the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
};

const assertPrerequisites = (): void => {
  const problems = Object.entries(PREREQUISITES)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, instruction]) => `"${command}" is not on PATH. ${instruction}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
};

export const buildFunctions = (): void => {
  execFileSync('npm', ['run', '--silent', 'build', '--', '--log-level=warning'], {
    cwd: path.join(ROOT_DIRECTORY, 'functions'),
    stdio: 'inherit',
  });
};

/** True when the `purchases` function answers, which it does with 401 without an ID token. */
export const areEmulatorsRunning = async (): Promise<boolean> => {
  const url = `http://${LOOPBACK_HOST}:${PORTS.functions}/${DEMO_PROJECT_ID}/us-central1/purchases`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  }).catch(() => undefined);
  return response?.status === 401;
};

const readLog = (): string => readFileSync(LOG_PATH, 'utf8');

const createStartError = (reason: string): Error =>
  new Error(`${reason} The end of ${LOG_PATH}:\n${readLog().split('\n').slice(-15).join('\n')}`);

export const startEmulators = async (signal: AbortSignal): Promise<Service> => {
  assertPrerequisites();
  buildFunctions();

  const logDescriptor = openSync(LOG_PATH, 'w');
  const options = ['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT_ID];
  const cli = spawn('firebase', ['emulators:exec', ...options, KEEP_ALIVE_COMMAND], {
    cwd: ROOT_DIRECTORY,
    // Its own process group keeps Ctrl-C from interrupting the CLI's shutdown.
    detached: true,
    stdio: ['pipe', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: EMULATOR_VARIABLES.METADATA_SERVER_DETECTION,
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      npm_config_offline: 'true',
    },
  });
  closeSync(logDescriptor);
  const exited = once(cli, 'exit');
  const stop = async (): Promise<void> => {
    cli.stdin?.end();
    await exited;
  };

  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!readLog().includes(READY_MARKER)) {
      if (cli.exitCode !== null) throw createStartError('The Firebase CLI exited.');
      if (Date.now() > deadline) {
        cli.kill('SIGTERM');
        throw createStartError(`The emulators did not start within ${START_TIMEOUT_MS} ms.`);
      }
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
    if (!(await areEmulatorsRunning())) throw createStartError('The functions did not load.');
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    stop,
    finished: exited.then(() => {
      console.log(`The emulators stopped. Their output is in ${LOG_PATH}.`);
      return cli.exitCode ?? 1;
    }),
  };
};
