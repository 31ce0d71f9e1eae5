import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_SCREEN_WIDTH = 360;

export function useStepImageSize(): number {
  return useSafeAreaFrame().width < NARROW_SCREEN_WIDTH ? 48 : 68;
}
