import type { SecretStorage } from './ports';

const KEY = 'session';

export const secrets: SecretStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  erase: async () => localStorage.removeItem(KEY),
};
