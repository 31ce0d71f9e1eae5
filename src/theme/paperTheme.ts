import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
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
