import type { ScoreKey } from '../../common/skin-options.js';
import type { Skin } from '../face/segment-skin.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';
import { measureDarkCircles } from './dark-circles.js';
import { measureDehydration } from './dehydration.js';
import { measureMarks } from './marks.js';
import { measureShine } from './oiliness.js';
import { measurePores } from './pores.js';
import { measureRedness } from './redness.js';
import { measureRoughness } from './texture.js';
import { measureWrinkles } from './wrinkles.js';
import type { ZoneValues } from './zone-values.js';

/** Everything that scoring needs. It holds no pixels. */
export interface RawMeasurements {
  conditions: PhotoConditions;
  /** From 0 to 1. Covered zones are absent. */
  visibility: ZoneValues;
  values: Record<ScoreKey, ZoneValues>;
}

export function measureSkin(skin: Skin, conditions: PhotoConditions): RawMeasurements {
  return {
    conditions,
    visibility: Object.fromEntries(
      Object.entries(skin.zones).map(([zone, { visibility }]) => [zone, visibility]),
    ),
    values: {
      ...measureMarks(skin, conditions),
      redness: measureRedness(skin),
      wrinkles: measureWrinkles(skin),
      pores: measurePores(skin),
      dehydration: measureDehydration(skin),
      dark_circles: measureDarkCircles(skin),
      texture: measureRoughness(skin),
      oiliness: measureShine(skin),
    },
  };
}
