import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that throw on the other platform, so only one may be loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const Root =
  Platform.OS === 'web'
    ? (require('./BrowserRoot') as typeof import('./BrowserRoot')).BrowserRoot
    : (require('./PhoneRoot') as typeof import('./PhoneRoot')).PhoneRoot;

registerRootComponent(() => createElement(Root));
