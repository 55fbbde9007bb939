import { createAppStateMonitor } from '../../src/services/device/createAppStateMonitor';
import { createViewCapture } from '../../src/services/device/createViewCapture';
import type { DeviceServices } from '../../src/types/services';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { createFakeTimePicker } from '../fakes/createFakeTimePicker';
import { createBrowserMediaFiles } from './createBrowserMediaFiles';
import { createBrowserPlayer } from './createBrowserPlayer';
import { createIndexedDbStorage } from './createIndexedDbStorage';

export interface BrowserDevice
  extends
    FakeDevice,
    Pick<
      DeviceServices,
      'player' | 'viewCapture' | 'links' | 'reloadApp' | 'setColorScheme' | 'timePicker'
    > {
  mediaFiles: ReturnType<typeof createBrowserMediaFiles>;
}

/** Real adapters where a browser has the capability, and fakes for what only a phone has. */
export const createBrowserDevice = (): BrowserDevice => {
  const fakes = createFakeDevice(createIndexedDbStorage());

  const followBrowserNetwork = (): void =>
    fakes.network.setConnectionType(navigator.onLine ? 'wifi' : 'none');
  followBrowserNetwork();
  window.addEventListener('online', followBrowserNetwork);
  window.addEventListener('offline', followBrowserNetwork);
  createAppStateMonitor().subscribe(fakes.appState.setActivity);

  return {
    ...fakes,
    links: {
      openUrl: async url => void window.open(url, '_blank', 'noopener'),
      openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    },
    player: createBrowserPlayer(),
    viewCapture: createViewCapture(),
    mediaFiles: createBrowserMediaFiles(fakes),
    timePicker: createFakeTimePicker(),
    setColorScheme: theme => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    reloadApp: async () => window.location.reload(),
  };
};
