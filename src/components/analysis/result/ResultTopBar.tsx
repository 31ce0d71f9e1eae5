import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseButton } from '@/components/ui/CloseButton';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Heading } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

/** The scroll offset at which the bar is opaque: the hero's text reaches the close button there. */
const OPAQUE_OFFSET = spacing.xl;

interface ResultTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  onClose?: () => void;
}

/** Overlays the hero. Its background fades in as the content scrolls under it. */
export function ResultTopBar({ title, scrollOffset, onClose }: ResultTopBarProps) {
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, OPAQUE_OFFSET], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop }]}>
      {isFocused && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}>
        <HeroBackground />
        <Heading aria-hidden variant="section" color="onDark" isCentered maxFontSizeMultiplier={1}>
          {title}
        </Heading>
      </Animated.View>
      <CloseButton isOnDark onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
  },
  background: {
    justifyContent: 'flex-end',
    paddingBottom: spacing.lg,
  },
});
