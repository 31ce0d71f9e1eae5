import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/adapters/tokenStorage';

const SESSION_KEY = 'session';

// THIS_DEVICE_ONLY keeps the token out of iOS backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, options),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, options),
  remove: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
};
