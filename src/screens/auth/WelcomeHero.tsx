import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { LineFace } from '@/components/ui/LineFace';
import { Text } from '@/components/ui/Text';
import { blushColor, colors, spacing } from '@/theme';

const FACE_TINTS = [
  { ellipses: [{ cx: 100, cy: 54, rx: 54, ry: 26 }], color: colors.card, opacity: 1 },
  {
    ellipses: [62, 138].map((cx) => ({ cx, cy: 138, rx: 29, ry: 28 })),
    color: blushColor,
    opacity: 0.9,
  },
];

const FACE_WIDTH_PER_HEIGHT = 0.74;
const MAX_FACE_WIDTH = 240;

/** The blue light behind the face. It extends under the status bar. */
export function WelcomeGlow() {
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="75%" cy="40%" r="60%">
            <Stop offset={0.25} stopColor={colors.accentSoft} />
            <Stop offset={1} stopColor={colors.accentSoft} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** The name and the face, which fills the height that the rest of Welcome leaves free. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const faceWidth = Math.min(height * FACE_WIDTH_PER_HEIGHT, MAX_FACE_WIDTH);
  return (
    <View style={styles.hero} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Text variant="title">{t('auth.welcome.appName')}</Text>
      {faceWidth > 0 && (
        <View style={styles.face}>
          <LineFace width={faceWidth} tints={FACE_TINTS} hasContourLines />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: -80, left: 0, right: 0, height: '90%' },
  hero: { flexGrow: 1, minHeight: 88 },
  face: { position: 'absolute', right: spacing.sm, bottom: 0 },
});
