import { runWithProject } from './command';
import { runPurchaseCommand } from './purchaseCommand';

jest.mock('firebase-admin/app', () => ({}));
jest.mock('firebase-admin/auth', () => ({}));
jest.mock('firebase-admin/firestore', () => ({}));
jest.mock('./command', () => ({
  ...jest.requireActual('./command'),
  parseArguments: () => ({
    values: { project: 'demo-school', email: 'maya@example.com', course: 'nlp', run: 'nlp-2027' },
  }),
  runWithProject: jest.fn(),
}));

afterEach(() => {
  process.exitCode = undefined;
  jest.restoreAllMocks();
});

test('changes nothing when npm consumed a --dry-run', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.replaceProperty(process, 'env', { ...process.env, npm_config_dry_run: 'true' });

  await runPurchaseCommand('purchase:revoke', jest.fn());

  expect(runWithProject).not.toHaveBeenCalled();
  expect(consoleError).toHaveBeenCalledWith(expect.stringContaining('--dry-run'));
});
