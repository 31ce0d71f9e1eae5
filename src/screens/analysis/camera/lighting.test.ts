import { describe, expect, it } from '@jest/globals';
import { classifyLighting } from './lighting';

const DARK_SKIN = [87, 60, 48, 255];
const WALL = [216, 220, 207, 255];

describe('classifyLighting', () => {
  it.each([
    [11, 'dark'],
    [120, 'good'],
    [215, 'good'],
    [250, 'bright'],
  ])('classifies a grey level of %i as %s', (level, lighting) => {
    expect(classifyLighting([level, level, level, 255])).toBe(lighting);
  });

  it('accepts well-lit dark skin that fills most of the frame', () => {
    expect(classifyLighting([...DARK_SKIN, ...DARK_SKIN, ...DARK_SKIN, ...WALL])).toBe('good');
  });
});
