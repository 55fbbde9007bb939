import { getDemoAdmin } from '../dev/server/adminApp';
import { createTestProjectId } from '../test/createTestProjectId';
import { runStaffCommand } from '../test/runStaffCommand';

// Each test starts npm and compiles a script.
jest.setTimeout(90_000);

const EXAMPLE_PATH = 'docs/example-content.json';

let admin;
let projectOption;

beforeEach(() => {
  const projectId = createTestProjectId();
  admin = getDemoAdmin(projectId);
  projectOption = ['--project', projectId];
});
afterEach(() => admin.firestore.terminate());

const isCoursePublished = async () =>
  (await admin.firestore.doc('courses/team-coaching').get()).exists;

describe('content:publish', () => {
  test('publishes the example file', async () => {
    const result = await runStaffCommand(['content:publish', '--', EXAMPLE_PATH, ...projectOption]);

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('7 added') });
    expect(await isCoursePublished()).toBe(true);
  });

  test.each([
    ['after', ['--', '--dry-run']],
    ['before', ['--dry-run', '--']],
  ])('writes nothing with --dry-run %s the separator', async (_name, flags) => {
    const result = await runStaffCommand([
      'content:publish',
      ...flags,
      EXAMPLE_PATH,
      ...projectOption,
    ]);

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('7 added') });
    expect(await isCoursePublished()).toBe(false);
  });

  test('rejects a misspelled option', async () => {
    const options = [...projectOption, '--dryrun'];

    expect(await runStaffCommand(['content:publish', '--', EXAMPLE_PATH, ...options])).toEqual({
      exitCode: 1,
      output: expect.stringContaining("Unknown option '--dryrun'"),
    });
  });

  test('rejects a production project while the emulator variables are set', async () => {
    const options = ['--project', 'school-production'];

    expect(await runStaffCommand(['content:publish', '--', EXAMPLE_PATH, ...options])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Unset FIRESTORE_EMULATOR_HOST'),
    });
  });
});

test.each(['content:publish', 'purchase:grant', 'purchase:revoke'])(
  '%s requires --project',
  async scriptName => {
    expect(await runStaffCommand([scriptName])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('--project is required.'),
    });
  }
);

test.each([
  ['purchase:grant', {}, { course: 'run' }],
  ['purchase:revoke', { course: 'run' }, {}],
])('%s accepts an e-mail address with spaces', async (scriptName, storedRunIds, expectedRunIds) => {
  await admin.auth.createUser({ uid: 'user', email: 'user@example.com' });
  await admin.firestore.doc('courses/course').set({ title: 'Course' });
  const purchases = admin.firestore.doc('purchases/user');
  await purchases.set({ runIdsByCourseId: storedRunIds });
  const options = ['--email', ' User@Example.com ', '--course', 'course', '--run', 'run'];

  await runStaffCommand([scriptName, '--', ...projectOption, ...options]);

  expect((await purchases.get()).get('runIdsByCourseId')).toEqual(expectedRunIds);
});

test('purchase:revoke refuses a --dry-run before the separator', async () => {
  await admin.auth.createUser({ uid: 'user', email: 'user@example.com' });
  await admin.firestore.doc('courses/course').set({ title: 'Course' });
  const purchases = admin.firestore.doc('purchases/user');
  await purchases.set({ runIdsByCourseId: { course: 'run' } });
  const options = [
    ...projectOption,
    '--email',
    'user@example.com',
    '--course',
    'course',
    '--run',
    'run',
  ];

  const result = await runStaffCommand(['purchase:revoke', '--dry-run', '--', ...options]);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('not support --dry-run') });
  expect((await purchases.get()).get('runIdsByCourseId')).toEqual({ course: 'run' });
});
