import { describe, expect, it, jest } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { deviceTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

describe('deviceTokenStorage', () => {
  it('reads the value that it wrote', async () => {
    await deviceTokenStorage.write('session');

    expect(await deviceTokenStorage.read()).toBe('session');
  });

  it('reads null after remove', async () => {
    await deviceTokenStorage.write('session');

    await deviceTokenStorage.remove();

    expect(await deviceTokenStorage.read()).toBeNull();
  });

  it('keeps the value out of device backups', async () => {
    await deviceTokenStorage.write('session');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'session', {
      keychainAccessible: 'this-device-only',
    });
  });
});
