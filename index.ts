import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { readEnvironment } from './src/config/readEnvironment';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { connectFirebase } from './src/services/firebase/connectFirebase';
import { createAuthPersistence } from './src/services/firebase/createAuthPersistence';
import { createBackendServices } from './src/services/firebase/createBackendServices';
import type { Services } from './src/types/services';

const { firebaseOptions, config } = readEnvironment();

const services: Services = {
  config,
  ...createDeviceServices(),
  ...createBackendServices(connectFirebase(firebaseOptions, createAuthPersistence())),
};

registerRootComponent(() => createElement(App, { services }));
