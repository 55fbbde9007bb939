import { execFile } from 'node:child_process';
import { EMULATOR_VARIABLES } from '../dev/server/adminApp';
import { ROOT_DIRECTORY } from '../dev/server/serviceRunner';

/** Runs `npm run` with `npmArguments` against the emulators. */
export const runStaffCommand = (npmArguments: string[]) =>
  new Promise<{ exitCode: number | null; output: string }>(resolve => {
    const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EMULATOR_VARIABLES } };
    const child = execFile(
      'npm',
      ['run', '--silent', ...npmArguments],
      options,
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, output: stdout + stderr })
    );
  });
