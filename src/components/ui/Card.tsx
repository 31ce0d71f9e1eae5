import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '@/theme';
import { Touchable } from './Touchable';

/** A white surface. With `onPress`, the whole card is one control and must hold no other. */
export function Card({ style, onPress, children, ...props }: ViewProps & { onPress?: () => void }) {
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]} {...props}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
