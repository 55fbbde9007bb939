import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY, type Service } from './serviceRunner';

/** Runs `command` in the foreground of this terminal, with `variables` added to its environment. */
export const spawnAsService = async (
  command: string,
  commandArguments: string[],
  variables: Record<string, string>
): Promise<Service> => {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...variables },
  });
  await once(child, 'spawn');
  const finished = once(child, 'exit').then(() => child.exitCode ?? 1);
  return {
    finished,
    stop: async () => {
      child.kill('SIGTERM');
      await finished;
    },
  };
};
