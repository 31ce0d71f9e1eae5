import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

export function useStepImageSize(): number {
  return useIsNarrowScreen() ? 48 : 68;
}
