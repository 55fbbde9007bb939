/**
 * Runs the React Native build of Firebase Auth, with `fetch` stubbed.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { TEST_PASSWORD, TEST_USER } from '../../../test/builders';
import { createAuthService } from './createAuthService';

const fetchStub = jest.spyOn(globalThis, 'fetch').mockImplementation();
const app = initializeApp({ apiKey: 'test-key' });
const auth = initializeAuth(app, { persistence: inMemoryPersistence });

const signIn = () => createAuthService({ auth }).signIn(TEST_USER.email, TEST_PASSWORD);

it.each([
  ['INVALID_LOGIN_CREDENTIALS', 'wrongCredentials'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'tooManyAttempts'],
  ['USER_DISABLED', 'accountDisabled'],
  ['INTERNAL_ERROR', 'unknownFailure'],
])('maps the server error %s to %s', async (message, expectedResult) => {
  fetchStub.mockResolvedValue(Response.json({ error: { message } }, { status: 400 }));

  expect(await signIn()).toBe(expectedResult);
});

it('maps a failed request to networkFailure', async () => {
  fetchStub.mockRejectedValue(new TypeError('Network request failed'));

  expect(await signIn()).toBe('networkFailure');
});
