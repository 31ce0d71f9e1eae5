import { describe, expect, it } from '@jest/globals';
import { classifyLighting } from './lighting';

const LIGHT_SKIN = [200, 160, 135];
const DARK_SKIN = [87, 60, 48];
const WHITE_WALL = [216, 220, 207];

/** An 8x8 thumbnail of a face before `background`. `getGain` scales each pixel of the face. */
function drawThumbnail(
  skin: number[],
  background: number[],
  getGain = (_column: number, _row: number) => 1,
) {
  return Array.from({ length: 64 }, (_, index) => {
    const [column, row] = [index % 8, Math.floor(index / 8)];
    const isFace = column >= 2 && column < 6 && row >= 2 && row < 7;
    return [...(isFace ? skin.map((level) => level * getGain(column, row)) : background), 255];
  }).flat();
}

describe('classifyLighting', () => {
  it.each([
    ['light skin before a white wall', LIGHT_SKIN, WHITE_WALL, 'good'],
    ['dark skin before a white wall', DARK_SKIN, WHITE_WALL, 'good'],
    ['dark skin before a black wall', DARK_SKIN, [10, 10, 10], 'good'],
    ['a dim room', [50, 38, 30], [55, 55, 50], 'dark'],
    ['a washed-out face', [250, 235, 220], WHITE_WALL, 'bright'],
    ['a face before a window', [120, 90, 75], [252, 252, 255], 'backlit'],
    ['a lit face before a window', LIGHT_SKIN, [252, 252, 255], 'good'],
  ])('classifies %s', (_name, skin, background, lighting) => {
    expect(classifyLighting(drawThumbnail(skin, background))).toBe(lighting);
  });

  it.each([[LIGHT_SKIN], [DARK_SKIN]])('detects a shadowed side on %j', (skin) => {
    const thumbnail = drawThumbnail(skin, WHITE_WALL, (column) => (column < 4 ? 1 : 0.65));

    expect(classifyLighting(thumbnail)).toBe('side');
  });

  it.each([[LIGHT_SKIN], [DARK_SKIN]])('detects light from above on %j', (skin) => {
    const thumbnail = drawThumbnail(skin, WHITE_WALL, (_column, row) => (row === 2 ? 1.2 : 0.75));

    expect(classifyLighting(thumbnail)).toBe('overhead');
  });

  it('accepts a shiny forehead on dark skin', () => {
    const thumbnail = drawThumbnail(DARK_SKIN, WHITE_WALL, (_column, row) => (row === 2 ? 1.3 : 1));

    expect(classifyLighting(thumbnail)).toBe('good');
  });
});
