import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { Appearance } from 'react-native';
import type { DeviceServices } from '../../types/services';
import { createAppStateMonitor } from './createAppStateMonitor';
import { createBiometrics } from './createBiometrics';
import { createFileViewer } from './createFileViewer';
import { createHaptics } from './createHaptics';
import { createKeepAwake } from './createKeepAwake';
import { createLinkOpener } from './createLinkOpener';
import { createLocalization } from './createLocalization';
import { createMediaFiles } from './createMediaFiles';
import { createMediaPlayer } from './createMediaPlayer';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createOrientationLock } from './createOrientationLock';
import { createPhoneCalendar } from './createPhoneCalendar';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createScreenPrivacy } from './createScreenPrivacy';
import { createScreenReaderMonitor } from './createScreenReaderMonitor';
import { createShareSheet } from './createShareSheet';
import { createTimePicker } from './createTimePicker';
import { createViewCapture } from './createViewCapture';

export const createDeviceServices = (): DeviceServices => ({
  storage: AsyncStorage,
  network: createNetworkMonitor(),
  appState: createAppStateMonitor(),
  links: createLinkOpener(),
  haptics: createHaptics(),
  keepAwake: createKeepAwake(),
  localization: createLocalization(),
  reloadApp: () => reloadAppAsync(),
  setColorScheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  player: createMediaPlayer(),
  screenReader: createScreenReaderMonitor(),
  orientationLock: createOrientationLock(),
  mediaFiles: createMediaFiles(),
  fileViewer: createFileViewer(),
  notifier: createNotifier(),
  phoneCalendar: createPhoneCalendar(),
  viewCapture: createViewCapture(),
  photoLibrary: createPhotoLibrary(),
  shareSheet: createShareSheet(),
  biometrics: createBiometrics(),
  screenPrivacy: createScreenPrivacy(),
  timePicker: createTimePicker(),
});
