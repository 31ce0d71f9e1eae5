import type { TokenStorage } from '@/adapters/tokenStorage';

const SESSION_KEY = 'session';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (value) => localStorage.setItem(SESSION_KEY, value),
  remove: async () => localStorage.removeItem(SESSION_KEY),
};
