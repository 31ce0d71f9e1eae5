import { createContext, type PropsWithChildren, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_FONT_SCALE = 1.3;

const FontScaleLimit = createContext(Infinity);

/** The system's font scale, up to `maxScale` and the limit of an enclosing `CompactArea`. */
export function useFontScale(maxScale: number) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, maxScale, useContext(FontScaleLimit));
  return { scale, isLimited: scale < fontScale };
}

/**
 * Limits the font scale of every `Text` inside it. For an area that would otherwise push the
 * content off the screen: a header, a footer, or a summary above the details.
 */
export function CompactArea({ children }: PropsWithChildren) {
  return <FontScaleLimit value={COMPACT_MAX_FONT_SCALE}>{children}</FontScaleLimit>;
}
