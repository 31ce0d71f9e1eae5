import { describe, expect, it, jest } from '@jest/globals';
import { deviceTokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

/** iOS copies every keychain item to another device, except those marked as this device's only. */
function restoreBackupOnAnotherDevice() {
  for (const [key, item] of mockKeychain) {
    if (item.keychainAccessible === 'this-device-only') mockKeychain.delete(key);
  }
}

describe('deviceTokenStorage', () => {
  it('reads the value that it wrote', async () => {
    await deviceTokenStorage.write('session', 'value');

    expect(await deviceTokenStorage.read('session')).toBe('value');
  });

  it('reads null after remove', async () => {
    await deviceTokenStorage.write('session', 'value');

    await deviceTokenStorage.remove('session');

    expect(await deviceTokenStorage.read('session')).toBeNull();
  });

  it('keeps the value out of device backups', async () => {
    await deviceTokenStorage.write('session', 'value');

    restoreBackupOnAnotherDevice();

    expect(await deviceTokenStorage.read('session')).toBeNull();
  });
});
