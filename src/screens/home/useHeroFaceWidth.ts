import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_SCREEN_WIDTH = 360;

/** The width of the face beside a hero card's text. */
export function useHeroFaceWidth(): number {
  return useSafeAreaFrame().width < NARROW_SCREEN_WIDTH ? 64 : 88;
}
