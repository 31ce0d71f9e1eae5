import type { ScoreKey } from '../../common/skin-options.js';
import type { RawMeasurements } from '../metrics/measure-skin.js';
import { getSkinDarkness } from '../quality/measure-light.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';
import type { HiddenReason } from '../skin-model.js';
import { clamp } from '../statistics.js';
import { ZONE_WEIGHTS } from './compute-points.js';

/** Beyond either limit, the shadow in the eye sockets is too deep to separate from pigment. */
const OVERHEAD_LIGHT = { maxNoseAndBrowShadow: 0.9, maxSocketShadow: 0.7 };
/** A shaded eye white is the sign of a socket's shadow. A shadow under the nose supports it. */
const SOCKET_SHADOW = { noseShadowWeight: 0.4, darkSkinOffset: 0.35 };
/** One stop. Beyond it, the lit side of the face passes for shine. */
const MAX_SIDE_SHADOW_FOR_SHINE = 0.7;
/** Just above the limits at which a photo is rejected as blurred or filtered. */
const FINE_DETAIL = { minSharpness: 0.21, minSkinContrast: -5.38, darkSkinAllowance: 0.6 };
/** The skin's log ratio of green to blue; outside it, the light has a strong colour. */
const NEUTRAL_LIGHT_YELLOWNESS = { min: -0.05, max: 0.8 };

function hasOverheadLight(photo: PhotoConditions): boolean {
  const socketShadow =
    photo.highlightLevel -
    photo.eyeWhiteLevel +
    SOCKET_SHADOW.noseShadowWeight * clamp(photo.noseShadow, 0, 1) +
    SOCKET_SHADOW.darkSkinOffset * getSkinDarkness(photo);
  return (
    socketShadow > OVERHEAD_LIGHT.maxSocketShadow ||
    (photo.browShadow + photo.noseShadow) / 2 > OVERHEAD_LIGHT.maxNoseAndBrowShadow
  );
}

function lacksFineDetail(photo: PhotoConditions): boolean {
  const { minSharpness, minSkinContrast, darkSkinAllowance } = FINE_DETAIL;
  const skinContrast = photo.skinContrast - darkSkinAllowance * getSkinDarkness(photo);
  return photo.sharpness < minSharpness || skinContrast < minSkinContrast;
}

function hasColoredLight({ skinYellowness }: PhotoConditions): boolean {
  const { min, max } = NEUTRAL_LIGHT_YELLOWNESS;
  return skinYellowness < min || skinYellowness > max;
}

/** Why the photo does not show the score, or `null` when it does. */
export function findHiddenReason(raw: RawMeasurements, key: ScoreKey): HiddenReason | null {
  const { conditions, values, visibility } = raw;
  if (Object.keys(values[key]).length === 0) {
    // A metric omits a bare zone only where red is clipped.
    const hasBareZone = Object.keys(ZONE_WEIGHTS[key]).some((zone) => zone in visibility);
    return hasBareZone ? 'bright_light' : 'covered';
  }
  switch (key) {
    case 'dark_circles':
      return hasOverheadLight(conditions) ? 'overhead_light' : null;
    case 'redness':
      return hasColoredLight(conditions) ? 'colored_light' : null;
    case 'oiliness':
      return conditions.sideShadow > MAX_SIDE_SHADOW_FOR_SHINE ? 'side_light' : null;
    case 'pores':
    case 'dehydration':
    case 'texture':
      return lacksFineDetail(conditions) ? 'low_detail' : null;
    default:
      return null;
  }
}
