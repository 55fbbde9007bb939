import { browserLocalPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { type BrowserDevice, createBrowserDevice } from './browser/createBrowserDevice';
import { createDevelopmentServices } from './createDevelopmentServices';
import { FaultPanel } from './faultPanel/FaultPanel';

declare global {
  /** The browser tests drive and inspect the fakes through this. */
  var waymarkDevice: BrowserDevice;
}

// Detaches inactive tabs, which is the default only on a phone.
enableScreens();

const device = createBrowserDevice();
const services = createDevelopmentServices(device, browserLocalPersistence);
globalThis.waymarkDevice = device;

export const BrowserRoot = (): ReactElement => (
  <>
    <App services={services} />
    <FaultPanel device={device} />
  </>
);
