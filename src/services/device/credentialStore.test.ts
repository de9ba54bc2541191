import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureCredentialStore } from './credentialStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

it('reads back a stored item', async () => {
  await secureCredentialStore.setItem('session', 'token');

  expect(await secureCredentialStore.getItem('session')).toBe('token');
});

it('ignores a keychain item from before a reinstall', async () => {
  await secureCredentialStore.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await secureCredentialStore.getItem('session')).toBeNull();
});
