import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        disabled && styles.disabled,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
