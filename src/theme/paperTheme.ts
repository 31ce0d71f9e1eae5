import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { fonts } from './typography';

// `DefaultTheme` is `MD3LightTheme`, whose import Paper's Babel plugin leaves on the whole barrel.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.accentSoft,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};
