/**
 * Runs the React Native build of Firebase Auth, with `fetch` stubbed.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { TEST_PASSWORD, TEST_USER } from '../../../test/builders';
import { createAuthPersistence } from './createAuthPersistence';
import { createAuthService } from './createAuthService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// One body answers both the sign-in and the account lookup.
const RESPONSE_BODY = {
  localId: TEST_USER.uid,
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: TEST_USER.uid, email: TEST_USER.email }],
};

const storeItem = AsyncStorage.setItem.getMockImplementation();

const fillDisk = () => AsyncStorage.setItem.mockRejectedValue(new Error('The disk is full'));

const launchAuth = async () => {
  await Promise.all(getApps().map(deleteApp));
  const app = initializeApp({ apiKey: 'test-key' });
  const auth = initializeAuth(app, { persistence: createAuthPersistence() });
  await auth.authStateReady();
  return createAuthService({ auth });
};

const signIn = authService => authService.signIn(TEST_USER.email, TEST_PASSWORD);

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(RESPONSE_BODY));
  AsyncStorage.setItem.mockImplementation(storeItem);
  await AsyncStorage.clear();
});

it('keeps the user signed in after a restart', async () => {
  await signIn(await launchAuth());

  expect((await launchAuth()).getCurrentUser()).toEqual(TEST_USER);
});

describe('on a full disk', () => {
  it('keeps the user signed in after a restart', async () => {
    await signIn(await launchAuth());
    fillDisk();

    expect((await launchAuth()).getCurrentUser()).toEqual(TEST_USER);
  });

  it('signs in', async () => {
    const authService = await launchAuth();
    fillDisk();

    expect(await signIn(authService)).toBe('success');
  });

  it('removes the stored session at sign-out', async () => {
    const authService = await launchAuth();
    await signIn(authService);
    fillDisk();

    await authService.signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
