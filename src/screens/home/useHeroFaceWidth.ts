import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** The width of the face beside a hero card's text. */
export function useHeroFaceWidth(): number {
  return useIsNarrowScreen() ? 64 : 88;
}
