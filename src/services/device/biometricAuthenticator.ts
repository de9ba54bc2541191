import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { BiometricAuthenticator } from './types';

export const nativeBiometricAuthenticator: BiometricAuthenticator = {
  isAvailable: () => isEnrolledAsync(),

  async authenticateUser(labels) {
    // The fallback is the app's own PIN. The phone's passcode must not open the lock.
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
