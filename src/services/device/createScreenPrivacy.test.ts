import { isHiddenInSwitcher } from 'expo-screen-capture';
import { createScreenPrivacy } from './createScreenPrivacy';

// Each platform hides the switcher's snapshot through its own pair of calls.
jest.mock('expo-screen-capture', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  let isHidden = false;
  const setSecureFlag = value => async () => {
    if (isAndroid) isHidden = value;
  };
  const setBlur = value => async () => {
    if (isAndroid) throw new Error('The method is not available on android');
    isHidden = value;
  };
  return {
    preventScreenCaptureAsync: setSecureFlag(true),
    allowScreenCaptureAsync: setSecureFlag(false),
    enableAppSwitcherProtectionAsync: setBlur(true),
    disableAppSwitcherProtectionAsync: setBlur(false),
    isHiddenInSwitcher: () => isHidden,
  };
});

it.each([true, false])(
  'setEnabled(%s) sets whether the switcher hides the app',
  async isEnabled => {
    await createScreenPrivacy().setEnabled(!isEnabled);

    await createScreenPrivacy().setEnabled(isEnabled);

    expect(isHiddenInSwitcher()).toBe(isEnabled);
  }
);
