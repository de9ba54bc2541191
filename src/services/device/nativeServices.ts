import { create as createAxiosInstance } from 'axios';
import { modelName } from 'expo-device';
import { Appearance, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createSocketIoClient } from '../realtime/socketIoClient';
import { nativeBiometricAuthenticator } from './biometricAuthenticator';
import { nativeContactReader } from './contactReader';
import { createSentryCrashReporter } from './crashReporter';
import { secureCredentialStore } from './credentialStore';
import { NativeDatePicker } from './DatePicker';
import { nativeFileStore } from './fileStore';
import { nativeLocationProvider } from './locationProvider';
import { nativeMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { createNativePushTokenProvider } from './pushTokenProvider';
import { selectRadiusMap } from './RadiusMap';
import { createNativeReminderScheduler } from './reminderScheduler';
import { setSnapshotHidden } from './snapshotPrivacy';
import type { DeviceServices } from './types';
import { NativeWebView } from './WebView';

export function createNativeServices(): DeviceServices {
  const crashReporter = createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    deviceName: modelName ?? '',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    credentialStore: secureCredentialStore,
    crashReporter,
    networkMonitor: createNetworkMonitor(),
    mediaPicker: nativeMediaPicker,
    fileStore: nativeFileStore,
    pushTokenProvider: createNativePushTokenProvider(),
    reminderScheduler: createNativeReminderScheduler(crashReporter.reportError),
    locationProvider: nativeLocationProvider,
    contactReader: nativeContactReader,
    biometricAuthenticator: nativeBiometricAuthenticator,
    setSnapshotHidden,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    createHttpClient: createAxiosInstance,
    createRealtimeClient: createSocketIoClient,
    DatePicker: NativeDatePicker,
    RadiusMap: selectRadiusMap(),
    WebView: NativeWebView,
    SafeAreaProvider,
  };
}
