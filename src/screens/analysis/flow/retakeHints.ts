import { ApiError } from '@/api/errors';
import type { IllustrationSubject } from '@/components/ui/illustrations/subjects';
import type { PhotoTip } from './PhotoTips';

/** The hint for each error code that requires a retake. */
export const RETAKE_HINTS = {
  no_face: { subject: 'noFace', tips: ['fillOval', 'eyeLevel', 'faceWindow'] },
  multiple_faces: { subject: 'twoFaces', tips: ['beAlone', 'plainBackground'] },
  poor_light: { subject: 'darkPhoto', tips: ['faceWindow', 'avoidBacklight', 'eyeLevel'] },
  too_far: { subject: 'distantFace', tips: ['fillOval', 'eyeLevel'] },
  blurred: { subject: 'blurredPhoto', tips: ['holdStill', 'cleanLens', 'faceWindow'] },
  head_turned: { subject: 'turnedHead', tips: ['lookAhead', 'eyeLevel'] },
  overexposed: { subject: 'brightPhoto', tips: ['avoidDirectSun', 'noFilter'] },
  uneven_light: { subject: 'sideLight', tips: ['faceWindow', 'avoidDirectSun'] },
  black_and_white: { subject: 'greyscalePhoto', tips: ['noFilter', 'faceWindow'] },
  face_covered: { subject: 'coveredFace', tips: ['uncoverFace', 'fillOval'] },
  backlit: { subject: 'backlight', tips: ['avoidBacklight', 'faceWindow', 'cleanLens'] },
  filtered: { subject: 'filteredPhoto', tips: ['noFilter', 'cleanLens', 'faceWindow'] },
} satisfies Record<string, { subject: IllustrationSubject; tips: PhotoTip[] }>;

export type RetakeReason = keyof typeof RETAKE_HINTS;

export function getRetakeReason(error: unknown): RetakeReason | undefined {
  const isRetake = error instanceof ApiError && error.errorCode in RETAKE_HINTS;
  return isRetake ? (error.errorCode as RetakeReason) : undefined;
}
