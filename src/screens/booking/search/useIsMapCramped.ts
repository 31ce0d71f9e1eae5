import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** Whether a professional's full card would cover most of the map. */
export function useIsMapCramped(): boolean {
  const isShortScreen = useIsShortScreen();
  const isCrampedText = useIsCrampedText();
  return isShortScreen || isCrampedText;
}
