import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import {
  type ColorName,
  colors,
  fonts,
  maxFontScales,
  spacing,
  textStyles,
  type TextVariant,
} from '@/theme';
import { useFontScaleLimit } from './CompactArea';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const fontScaleLimit = useFontScaleLimit();
  const isHeadline = textStyles[variant].fontFamily === fonts.serif;
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier ?? maxFontScales[variant],
        fontScaleLimit,
      )}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isHeadline && props.role === 'heading' && styles.accentClearance,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

interface HeadingProps extends Omit<TextProps, 'children'> {
  emphasisColor?: ColorName;
  /** A part between asterisks is set in italics, as in "Pele *mista*". Not for users' text. */
  children: string;
}

export function Heading({ variant = 'title', emphasisColor, children, ...props }: HeadingProps) {
  const emphasisStyle = [styles.emphasis, emphasisColor && { color: colors[emphasisColor] }];
  return (
    <Text role="heading" variant={variant} {...props}>
      {children.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={emphasisStyle}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // An accented serif capital (Á, É) is taller than its line, and phones clip text to its view.
  accentClearance: { paddingTop: spacing.sm, marginTop: -spacing.sm },
  centered: { textAlign: 'center' },
  emphasis: { fontFamily: fonts.serifItalic },
});
