import type { KeyValueStorage } from '../../src/types/device';
import { createFakeAppState } from './createFakeAppState';
import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeFileViewer } from './createFakeFileViewer';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeLocalization } from './createFakeLocalization';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeOrientationLock } from './createFakeOrientationLock';
import { createFakePhoneCalendar } from './createFakePhoneCalendar';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeScreenPrivacy } from './createFakeScreenPrivacy';
import { createFakeScreenReader } from './createFakeScreenReader';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeStorage } from './createFakeStorage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** The fakes that the browser preview and the unit tests share. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- defines FakeDevice
export const createFakeDevice = (storage: KeyValueStorage) => {
  const appState = createFakeAppState();

  return {
    storage: createFakeStorage(storage),
    network: createFakeNetwork(),
    appState,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    localization: createFakeLocalization(),
    screenReader: createFakeScreenReader(),
    orientationLock: createFakeOrientationLock(),
    fileViewer: createFakeFileViewer(),
    notifier: createFakeNotifier(),
    phoneCalendar: createFakePhoneCalendar(),
    photoLibrary: createFakePhotoLibrary(),
    shareSheet: createFakeShareSheet(),
    biometrics: createFakeBiometrics(appState),
    screenPrivacy: createFakeScreenPrivacy(),
  };
};
