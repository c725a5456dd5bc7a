import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

const services = createNativeServices(apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN);

registerRootComponent(() => createElement(App, { services }));
