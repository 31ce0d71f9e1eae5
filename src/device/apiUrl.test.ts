import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import Constants from 'expo-constants';
import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = undefined;
});

describe('getApiUrl', () => {
  it('prefers EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
    Constants.expoConfig.hostUri = 'laptop.example:8081';

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it('uses port 3000 on the host of Metro in development', () => {
    Constants.expoConfig.hostUri = 'laptop.example:8081';

    expect(getApiUrl()).toBe('http://laptop.example:3000');
  });

  it("throws an error with the variable's name in a release build", () => {
    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});
