import type { CredentialStore } from '@/src/services/device/types';

export const browserCredentialStore: CredentialStore = {
  getItem: async (key) => localStorage.getItem(`credentials/${key}`),
  setItem: async (key, value) => localStorage.setItem(`credentials/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`credentials/${key}`),
};
