import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createNativeServices } from '@/src/services/device/nativeServices';

const device = createNativeServices();
const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

registerRootComponent(() => createElement(App, { device, defaultServerUrl }));
