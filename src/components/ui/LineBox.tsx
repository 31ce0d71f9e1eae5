import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, textStyles, type TextVariant } from '@/theme';
import { useFontScale } from './CompactArea';

/** At least as tall as a line of `variant`, so that an icon is centred on a text's first line. */
export function LineBox({ variant, children }: PropsWithChildren<{ variant: TextVariant }>) {
  const { scale } = useFontScale(maxFontScales[variant]);
  const minHeight = textStyles[variant].lineHeight * scale;
  return <View style={[styles.box, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
