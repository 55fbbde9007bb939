import type { ReactElement } from 'react';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createAuthPersistence } from '../src/services/firebase/createAuthPersistence';
import { createDevelopmentServices } from './createDevelopmentServices';

const services = createDevelopmentServices(createDeviceServices(), createAuthPersistence());

export const PhoneRoot = (): ReactElement => <App services={services} />;
