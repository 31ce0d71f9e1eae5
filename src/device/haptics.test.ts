import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { deviceHaptics } from './haptics';

const mockMotor = { isPresent: true, playedPatterns: [] as string[] };

jest.mock('expo-haptics', () => {
  async function playPattern(pattern: string) {
    if (!mockMotor.isPresent) throw new Error('The device has no vibration motor.');
    mockMotor.playedPatterns.push(pattern);
  }
  return {
    ...jest.requireActual<object>('expo-haptics'),
    selectionAsync: () => playPattern('selection'),
    impactAsync: (style: string) => playPattern(`impact ${style}`),
    notificationAsync: (type: string) => playPattern(`notification ${type}`),
  };
});

beforeEach(() => {
  Object.assign(mockMotor, { isPresent: true, playedPatterns: [] });
});

describe('deviceHaptics', () => {
  it('plays a different pattern for each effect', () => {
    for (const effect of ['selection', 'light', 'medium', 'success'] as const) {
      deviceHaptics.play(effect);
    }

    expect(new Set(mockMotor.playedPatterns).size).toBe(4);
  });

  // Jest fails a test that leaves an unhandled rejection.
  it('ignores the rejection of a device without a vibration motor', async () => {
    mockMotor.isPresent = false;

    deviceHaptics.play('light');
    await jest.advanceTimersByTimeAsync(0);

    expect(mockMotor.playedPatterns).toEqual([]);
  });
});
