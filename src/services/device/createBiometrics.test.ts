import { authenticateAsync } from 'expo-local-authentication';
import { createBiometrics } from './createBiometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'failure'],
  [{ success: false, error: 'lockout' }, 'failure'],
  [{ success: false, error: 'unknown: -1004, User interaction is required.' }, 'failure'],
  [{ success: false, error: 'not_enrolled' }, 'noPasscode'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
])('maps %j to %s', async (nativeResult, expected) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await createBiometrics().authenticate('Unlock')).toBe(expected);
});

it('reports a rejection as a failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await createBiometrics().authenticate('Unlock')).toBe('failure');
});
