import { createContext, type PropsWithChildren, useContext } from 'react';

const COMPACT_MAX_FONT_SCALE = 1.3;

const FontScaleLimit = createContext(Infinity);

/** The highest font scale that the enclosing components allow. */
export function useFontScaleLimit(): number {
  return useContext(FontScaleLimit);
}

/**
 * Limits the font scale of every `Text` inside it. For an area that would otherwise push the
 * content off the screen: a header, a footer, or a summary above the details.
 */
export function CompactArea({ children }: PropsWithChildren) {
  return <FontScaleLimit value={COMPACT_MAX_FONT_SCALE}>{children}</FontScaleLimit>;
}
