// Must stay first: node-forge looks for `crypto.getRandomValues` when it loads.
import './src/platform/native/installCrypto';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/nativePlatform';
import { sourceBuildBilling } from './src/platform/native/sourceBuildBilling';

const platform = createNativePlatform(sourceBuildBilling);

registerRootComponent(() => createElement(App, { platform }));
