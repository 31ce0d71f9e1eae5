import type { ScoreKey } from '../../common/skin-options.js';
import type { Skin } from '../face/segment-skin.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';
import { measureDarkCircles } from './dark-circles.js';
import { measureDehydration } from './dehydration.js';
import { findMarks, measureMarks } from './marks.js';
import { measureShine } from './oiliness.js';
import { measurePores } from './pores.js';
import { measureRedness } from './redness.js';
import { measureRoughness } from './texture.js';
import { measurePigmentation } from './tone.js';
import { measureWrinkles } from './wrinkles.js';
import type { ZoneValues } from './zone-values.js';

/** Everything that scoring needs. It holds no pixels. */
export interface RawMeasurements {
  conditions: PhotoConditions;
  pigmentation: number;
  /** From 0 to 1. Covered zones are absent. */
  visibility: ZoneValues;
  values: Record<ScoreKey, ZoneValues>;
}

export function measureSkin(skin: Skin, conditions: PhotoConditions): RawMeasurements {
  const marks = findMarks(skin);
  const shine = measureShine(skin);
  const pigmentation = measurePigmentation(skin, conditions.eyeWhite);
  return {
    conditions,
    pigmentation,
    visibility: Object.fromEntries(
      Object.entries(skin.zones).map(([zone, { visibility }]) => [zone, visibility]),
    ),
    values: {
      acne: measureMarks(skin, marks.acne),
      spots: measureMarks(skin, marks.spots),
      redness: measureRedness(skin, conditions.clippedRedShare),
      wrinkles: measureWrinkles(skin),
      pores: measurePores(skin),
      dehydration: measureDehydration(skin, shine, pigmentation),
      dark_circles: measureDarkCircles(skin),
      texture: measureRoughness(skin),
      oiliness: shine,
    },
  };
}
