import type { ScreenPrivacy } from '../../src/types/biometrics';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled: boolean;
}

export const createFakeScreenPrivacy = (): FakeScreenPrivacy => {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    setEnabled: async isEnabled => {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
};
