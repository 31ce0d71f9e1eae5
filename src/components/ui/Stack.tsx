import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps) {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
