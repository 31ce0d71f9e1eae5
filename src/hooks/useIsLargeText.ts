import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_SCALED_WIDTH = 270;

/** Whether the system text is so large that a line needs the whole width of its row. */
export function useIsLargeText(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SCALED_WIDTH;
}
