import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type StyleProp,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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
import { useFontScale } from './CompactArea';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

function scaleFont(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight, ...otherStyles } = StyleSheet.flatten(style) ?? {};
  return {
    ...otherStyles,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { scale, isLimited } = useFontScale(maxFontSizeMultiplier ?? maxFontScales[variant]);
  const isHeadline = textStyles[variant].fontFamily === fonts.serif;
  const textStyle = [
    textStyles[variant],
    { color: colors[color] },
    isHeadline && props.role === 'heading' && styles.accentClearance,
    isCentered && styles.centered,
    style,
  ];
  // Android applies maxFontSizeMultiplier to the font size but not to the line height, so a
  // limited text is scaled here instead.
  return (
    <PaperText
      allowFontScaling={!isLimited}
      style={isLimited ? scaleFont(textStyle, scale) : textStyle}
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
