import type { TokenStorage } from '@/adapters/tokenStorage';

export const browserTokenStorage: TokenStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
