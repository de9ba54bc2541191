import './preview.css';
import { create as createAxiosInstance } from 'axios';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { SchematicMap } from '@/src/services/device/SchematicMap';
import type { DeviceServices } from '@/src/services/device/types';
import { createSocketIoClient } from '@/src/services/realtime/socketIoClient';
import { createBrowserContactReader } from './preview/contactReader';
import { browserCredentialStore } from './preview/credentialStore';
import { BrowserDatePicker } from './preview/DatePicker';
import { browserFileStore } from './preview/fileStore';
import { simulateFontScale } from './preview/fontScale';
import { browserLocationProvider } from './preview/locationProvider';
import { browserMediaPicker } from './preview/mediaPicker';
import { browserNetworkMonitor } from './preview/networkMonitor';
import { PhoneFrame } from './preview/PhoneFrame';
import { browserPushTokenProvider } from './preview/pushTokenProvider';
import { browserReminderScheduler } from './preview/reminderScheduler';
import { getPreviewSetting } from './preview/settings';
import { BrowserWebView } from './preview/WebView';

const device: DeviceServices = {
  deviceName: 'Browser preview',
  platform: 'other',
  credentialStore: browserCredentialStore,
  crashReporter: { reportError: console.error },
  networkMonitor: browserNetworkMonitor,
  mediaPicker: browserMediaPicker,
  fileStore: browserFileStore,
  pushTokenProvider: browserPushTokenProvider,
  reminderScheduler: browserReminderScheduler,
  locationProvider: browserLocationProvider,
  contactReader: createBrowserContactReader(),
  biometricAuthenticator: {
    isAvailable: async () => true,
    authenticateUser: async ({ promptMessage }) => window.confirm(promptMessage),
  },
  setSnapshotHidden: async () => undefined,
  setAppearance: () => undefined,
  createHttpClient: createAxiosInstance,
  createRealtimeClient: createSocketIoClient,
  DatePicker: BrowserDatePicker,
  RadiusMap: SchematicMap,
  WebView: BrowserWebView,
  SafeAreaProvider: PhoneFrame,
};
const defaultServerUrl = getPreviewSetting('server') ?? 'http://localhost:4000';

const fontScale = getPreviewSetting('fontScale');
if (fontScale) simulateFontScale(Number(fontScale));

// The screenshot run reads and sets the current screen through this.
Object.assign(window, { navigationRef });

registerRootComponent(() => createElement(App, { device, defaultServerUrl }));
