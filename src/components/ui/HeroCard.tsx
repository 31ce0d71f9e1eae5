import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { HeroBackground } from './HeroBackground';

/** The navy card at the top of a screen. Its content uses the `onDark` colours. */
export function HeroCard({ children }: PropsWithChildren) {
  return (
    <View style={styles.card}>
      <HeroBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    overflow: 'hidden',
  },
});
