import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_SCALED_WIDTH = 330;

/** Whether a row's text needs the room of its picture: on a narrow screen, or with large text. */
export function useIsCrampedText(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SCALED_WIDTH;
}
