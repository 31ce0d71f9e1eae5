import { describe, expect, it, jest } from '@jest/globals';
import * as ExpoHaptics from 'expo-haptics';
import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

describe('deviceHaptics', () => {
  it.each([
    ['selection', ExpoHaptics.selectionAsync, []],
    ['light', ExpoHaptics.impactAsync, ['light']],
    ['medium', ExpoHaptics.impactAsync, ['medium']],
    ['success', ExpoHaptics.notificationAsync, ['success']],
  ])('plays the %s effect', (effect, nativeFunction, expectedArguments) => {
    deviceHaptics.play(effect);

    expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
  });
});
