import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const fonts = {
  serif: 'InstrumentSerif-Regular',
  serifItalic: 'InstrumentSerif-Italic',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

export const fontAssets = {
  [fonts.serif]: InstrumentSerif_400Regular,
  [fonts.serifItalic]: InstrumentSerif_400Regular_Italic,
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
};

export const textStyles = {
  // A line height below the font size clips accents on Android and iOS.
  display: { fontFamily: fonts.serif, fontSize: 56, lineHeight: 60, letterSpacing: -1.2 },
  title: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 41, letterSpacing: -0.7 },
  section: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  lead: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28 },
  leadStrong: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  price: {
    fontFamily: fonts.semibold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12.5, lineHeight: 17 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/**
 * The highest system font scale of each variant. Small text doubles and larger text grows less, so
 * that a heading stays larger than its body and a long word still fits a line.
 */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.1,
  title: 1.25,
  section: 1.45,
  lead: 1.5,
  leadStrong: 1.45,
  cardTitle: 1.75,
  price: 1.75,
  body: 1.75,
  small: 1.85,
  smallStrong: 1.85,
  caption: 2,
  captionStrong: 2,
  tab: 2,
  label: 1.6,
};

/** The label of a button, chip or badge is short and bold, and shares its line with others. */
export const CONTROL_MAX_FONT_SCALE = 1.5;
