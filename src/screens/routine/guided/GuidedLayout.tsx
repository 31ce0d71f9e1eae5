import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Period } from '@/api/routine';
import { CompactArea } from '@/components/ui/CompactArea';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { motion, periodColors, sizes, spacing } from '@/theme';
import { PeriodBackground } from '../PeriodArt';

const CONTENT_FADE = FadeIn.duration(motion.durationMs.normal).reduceMotion(ReduceMotion.Never);

interface GuidedLayoutProps {
  period: Period;
  header: ReactNode;
  footer: ReactNode;
  /** A new key scrolls to the top and fades the content in. */
  contentKey: number;
  children: ReactNode;
}

export function GuidedLayout({ period, header, footer, contentKey, children }: GuidedLayoutProps) {
  const isFocused = useIsFocused();
  const screenStyle = {
    paddingTop: useSafeAreaInsets().top + spacing.md,
    paddingBottom: useBottomMargin(),
    backgroundColor: periodColors[period].gradient[1],
  };
  return (
    <View style={[styles.screen, screenStyle]}>
      {isFocused && period === 'pm' && <StatusBar style="light" />}
      <PeriodBackground period={period} />
      <View style={styles.bar}>
        <CompactArea>{header}</CompactArea>
      </View>
      <ScrollView
        key={contentKey}
        contentContainerStyle={styles.scrollContent}
        showsVerticalScrollIndicator={false}
      >
        <Animated.View entering={CONTENT_FADE} style={styles.content}>
          {children}
        </Animated.View>
      </ScrollView>
      <View style={styles.bar}>
        <CompactArea>{footer}</CompactArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md },
  bar: { paddingHorizontal: sizes.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: spacing.xl },
});
