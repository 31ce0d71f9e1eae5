import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { colors, motion, radii } from '@/theme';

/** The checked indicator. The parent control sets the accessibility role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  const { fast, slow } = motion.durationMs;
  const opacity = useAnimatedProgress(isChecked, { kind: 'fade', durationMs: fast });
  const progress = useAnimatedProgress(isChecked, { kind: 'movement', durationMs: slow });
  const fillStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.5, 1.15, 1]) }],
  }));
  return (
    <View style={styles.circle}>
      <View style={styles.outline} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}>
        <CheckIcon size={16} weight="bold" color={colors.onDark} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 28, height: 28 },
  outline: { flex: 1, borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.outline },
  fill: {
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
