import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/adapters/tokenStorage';

// THIS_DEVICE_ONLY keeps the token out of iOS backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
