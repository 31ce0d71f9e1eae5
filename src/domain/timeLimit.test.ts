import { describe, expect, it } from '@jest/globals';
import { getRemainingMinutes, toEpochMinute } from './timeLimit';

const NOW = new Date(2027, 0, 10, 0, 10, 30);
const MINUTE = toEpochMinute(NOW);

describe('getRemainingMinutes with a limit of 3', () => {
  it.each([
    ['no use', [], 3],
    ['only the current minute', [0], 3],
    ['a minute from both the server and the queue', [-1, -1], 2],
    ['the last allowed minute', [-2, -1, 0], 1],
    ['the whole limit', [-3, -2, -1], 0],
    ['more than the limit', [-5, -4, -3, -2, -1], 0],
    ['minutes before midnight', [-13, -12, -11, -10], 2],
  ])('counts %s', (_, offsets, expected) => {
    const epochMinutes = offsets.map((offset) => MINUTE + offset);

    expect(getRemainingMinutes(3, epochMinutes, NOW)).toBe(expected);
  });
});
