import type { Icon } from 'phosphor-react-native';
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FaceMaskIcon } from 'phosphor-react-native/src/icons/FaceMask';
import { HandIcon } from 'phosphor-react-native/src/icons/Hand';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { ApiError } from '@/api/errors';
import type { PhotoTip } from './PhotoTips';

/** The hint for each error code that requires a retake. */
export const RETAKE_HINTS = {
  no_face: { icon: UserFocusIcon, tips: ['fillOval', 'eyeLevel', 'faceWindow'] },
  multiple_faces: { icon: UsersIcon, tips: ['beAlone', 'plainBackground'] },
  poor_light: { icon: SunDimIcon, tips: ['faceWindow', 'avoidBacklight', 'eyeLevel'] },
  too_far: { icon: ArrowsOutIcon, tips: ['fillOval', 'eyeLevel'] },
  blurred: { icon: HandIcon, tips: ['holdStill', 'cleanLens', 'faceWindow'] },
  head_turned: { icon: EyeIcon, tips: ['lookAhead', 'eyeLevel'] },
  overexposed: { icon: SunIcon, tips: ['avoidDirectSun', 'noFilter'] },
  uneven_light: { icon: CircleHalfIcon, tips: ['faceWindow', 'avoidDirectSun'] },
  black_and_white: { icon: PaletteIcon, tips: ['noFilter', 'faceWindow'] },
  face_covered: { icon: FaceMaskIcon, tips: ['uncoverFace', 'fillOval'] },
  backlit: { icon: SunHorizonIcon, tips: ['avoidBacklight', 'faceWindow', 'cleanLens'] },
  filtered: { icon: MagicWandIcon, tips: ['noFilter', 'cleanLens', 'faceWindow'] },
} satisfies Record<string, { icon: Icon; tips: PhotoTip[] }>;

export type RetakeReason = keyof typeof RETAKE_HINTS;

export function getRetakeReason(error: unknown): RetakeReason | undefined {
  const isRetake = error instanceof ApiError && error.errorCode in RETAKE_HINTS;
  return isRetake ? (error.errorCode as RetakeReason) : undefined;
}
