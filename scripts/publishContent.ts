import path from 'node:path';
import {
  isNpmDryRun,
  parseArguments,
  requireOption,
  runCommand,
  runWithProject,
} from './lib/command';
import { formatPublication } from './lib/formatPublication';
import { InputError } from './lib/inputError';
import { applyPublication, planPublication } from './lib/publisher';
import { readContentFile } from './lib/readContentFile';

const USAGE = 'Usage: npm run content:publish -- FILE.json --project PROJECT_ID [--dry-run]';

void runCommand(async () => {
  const { values, positionals } = parseArguments(
    {
      allowPositionals: true,
      options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
    },
    USAGE
  );
  const projectId = requireOption('project', values.project, USAGE);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new InputError(`Expected one content file, received ${positionals.length}.\n${USAGE}`);
  }
  const isDryRun = values['dry-run'] || isNpmDryRun();
  // npm runs scripts in the project root; INIT_CWD is the directory the user is in.
  const input = await readContentFile(path.resolve(process.env.INIT_CWD ?? '', filePath));

  return runWithProject(projectId, async ({ firestore }) => {
    const plan = await planPublication(firestore, input);
    if (isDryRun) return `${formatPublication(plan)}\nDry run: nothing was written.`;
    await applyPublication(firestore, plan);
    return `${formatPublication(plan)}\nPublished to ${projectId}.`;
  });
});
