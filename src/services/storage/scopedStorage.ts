import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage rows under one key prefix. */
export interface ScopedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Parses every row whose key starts with `keyPrefix`. */
  readRows<Row>(keyPrefix: string): Promise<Row[]>;
  /** Drops later writes, so that a late response cannot restore data after sign-out. */
  close(): void;
  removeRows(shouldRemove: (key: string) => boolean): Promise<void>;
}

export function createScopedStorage(scope: string): ScopedStorage {
  const scopePrefix = `${scope}/`;
  let isClosed = false;

  async function listStorageKeys(matchesKey: (key: string) => boolean): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(
      (key) => key.startsWith(scopePrefix) && matchesKey(key.slice(scopePrefix.length)),
    );
  }

  return {
    getItem: (key) => AsyncStorage.getItem(scopePrefix + key),
    async setItem(key, value) {
      if (!isClosed) await AsyncStorage.setItem(scopePrefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(scopePrefix + key),
    async readRows<Row>(keyPrefix: string) {
      const keys = await listStorageKeys((key) => key.startsWith(keyPrefix));
      const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return rows.flatMap(([, value]) => (value === null ? [] : [JSON.parse(value) as Row]));
    },
    close() {
      isClosed = true;
    },
    async removeRows(shouldRemove) {
      const keys = await listStorageKeys(shouldRemove);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
