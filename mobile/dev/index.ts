import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { prepareBrowser } from './browser/prepareBrowser';
import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') prepareBrowser();

const apiUrl = globalThis.haruApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const services = createDevServices(apiUrl);
globalThis.haruServices = services;

registerRootComponent(() => createElement(DevApp, { services }));
