import { parseArgs, type ParseArgsConfig } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { InputError } from './inputError';

export interface ProjectAdmin {
  auth: Auth;
  firestore: Firestore;
}

const EMULATOR_VARIABLE_NAMES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

export const parseArguments = <Config extends ParseArgsConfig>(
  config: Config,
  usage: string
): ReturnType<typeof parseArgs<Config>> => {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${usage}`);
  }
};

/** npm consumes a --dry-run that precedes "--" and passes it on as this variable. */
export const isNpmDryRun = (): boolean => process.env.npm_config_dry_run === 'true';

export const requireOption = (name: string, value: string | undefined, usage: string): string => {
  const trimmedValue = value?.trim();
  if (!trimmedValue) throw new InputError(`--${name} is required.\n${usage}`);
  return trimmedValue;
};

/** A leftover emulator variable would otherwise report success for a write that went nowhere. */
const assertTargetMatchesProject = (projectId: string): void => {
  const isDemoProject = projectId.startsWith('demo-');
  const mismatchedNames = EMULATOR_VARIABLE_NAMES.filter(
    name => Boolean(process.env[name]) !== isDemoProject
  ).join(' and ');
  if (!mismatchedNames) return;
  throw new InputError(
    isDemoProject
      ? `Project "${projectId}" exists only in the emulators. Set ${mismatchedNames}.`
      : `Project "${projectId}" is not a "demo-" project. Unset ${mismatchedNames}.`
  );
};

/** Authenticates with Application Default Credentials. */
export const runWithProject = async <Result>(
  projectId: string,
  operation: (admin: ProjectAdmin) => Promise<Result>
): Promise<Result> => {
  assertTargetMatchesProject(projectId);
  const app = initializeApp({ projectId });
  try {
    return await operation({ auth: getAuth(app), firestore: getFirestore(app) });
  } finally {
    await deleteApp(app);
  }
};

/** Prints the report that `command` returns, or its error with exit code 1. */
export const runCommand = async (command: () => Promise<string>): Promise<void> => {
  try {
    console.log(await command());
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = 1;
  }
};
