import { LinearGradient } from 'expo-linear-gradient';
import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, headerTints, radii, shadows, type Tone, tones } from '@/theme';
import { LineFace } from './LineFace';

interface IllustrationProps {
  icon: Icon;
  tone?: Tone;
  /** The default depends on the screen's height. */
  size?: number;
}

/** The face in a disc, with `icon` as a badge. */
export function Illustration({
  icon: BadgeIcon,
  tone = 'accent',
  size: fixedSize,
}: IllustrationProps) {
  const isShortScreen = useIsShortScreen();
  const size = fixedSize ?? (isShortScreen ? 120 : 184);
  const iconColor = colors[tones[tone].color];
  return (
    <View aria-hidden style={styles.illustration}>
      <LinearGradient
        colors={[headerTints.am, colors.accentSoft]}
        start={{ x: 0, y: 0.3 }}
        end={{ x: 1, y: 0.7 }}
        style={[styles.circle, { width: size, height: size }]}
      >
        <LineFace width={size * 0.58} />
      </LinearGradient>
      <View style={[styles.circle, styles.badge, { width: size * 0.3, height: size * 0.3 }]}>
        <BadgeIcon size={size * 0.15} weight="duotone" color={iconColor} duotoneColor={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', backgroundColor: colors.card, boxShadow: shadows.card },
});
