import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { CredentialStore } from './types';

// The iOS keychain survives a reinstall and AsyncStorage does not. A keychain item without its
// marker therefore belongs to an earlier installation.
function getMarkerKey(key: string): string {
  return `credential-marker/${key}`;
}

export const secureCredentialStore: CredentialStore = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },

  async setItem(key, value) {
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await SecureStore.setItemAsync(key, value, { keychainAccessible });
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
