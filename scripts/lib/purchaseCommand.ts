import {
  isNpmDryRun,
  parseArguments,
  type ProjectAdmin,
  requireOption,
  runCommand,
  runWithProject,
} from './command';
import { InputError } from './inputError';
import type { Purchase } from './purchases';

const OPTIONS = {
  project: { type: 'string' },
  email: { type: 'string' },
  course: { type: 'string' },
  run: { type: 'string' },
} as const;

export const runPurchaseCommand = (
  scriptName: string,
  changePurchase: (admin: ProjectAdmin, purchase: Purchase) => Promise<string>
): Promise<void> =>
  runCommand(async () => {
    const usage = `Usage: npm run ${scriptName} -- --project PROJECT_ID --email EMAIL --course COURSE_ID --run RUN_ID`;
    if (isNpmDryRun()) throw new InputError(`${scriptName} does not support --dry-run.\n${usage}`);
    const { values } = parseArguments({ options: OPTIONS }, usage);
    const projectId = requireOption('project', values.project, usage);
    const purchase = {
      email: requireOption('email', values.email, usage),
      courseId: requireOption('course', values.course, usage),
      runId: requireOption('run', values.run, usage),
    };
    return runWithProject(projectId, admin => changePurchase(admin, purchase));
  });
