import { createEmitter } from '../src/utils/createEmitter';
import { OTHER_USER, TEST_PASSWORD, TEST_USER } from './builders';

export const createFakeAuth = (network, initialUser) => {
  const changes = createEmitter();
  let currentUser = initialUser;

  const auth = {
    /** Set it to make the first callback never arrive, as on a stalled network. */
    isStalled: false,
    /** With null, the sign-in expires. */
    setUser: user => {
      currentUser = user;
      changes.emit();
    },
    signIn: async (email, password) => {
      if (network.connectionType === 'none') return 'networkFailure';
      const user = [TEST_USER, OTHER_USER].find(candidate => candidate.email === email);
      if (!user || password !== TEST_PASSWORD) return 'wrongCredentials';
      auth.setUser(user);
      return 'success';
    },
    signOut: async () => auth.setUser(null),
    getCurrentUser: () => (auth.isStalled ? null : currentUser),
    subscribe: listener => {
      if (!auth.isStalled) void Promise.resolve().then(listener);
      return changes.subscribe(listener);
    },
    refreshToken: jest.fn(async () => {}),
  };
  return auth;
};
