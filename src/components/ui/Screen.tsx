import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, headerTints, pageFade, sizes, spacing } from '@/theme';
import { CompactArea } from './CompactArea';
import { useFooterHeight } from './useFooterHeight';

const SUGGESTIONS_HEIGHTS = { short: 64, tall: 160 };

interface ScreenProps {
  /** Stays above the scrolling content; usually a `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard; usually the primary `Button`. */
  footer?: ReactNode;
  /** The colour that fades from the top. */
  tint?: string;
  /** Runs on a pull, and when the user returns to the screen. Needs `isScrollable`. */
  onRefresh?: () => Promise<unknown>;
  /** False when a child scrolls by itself and pads with `useScreenContentStyle`. */
  isScrollable?: boolean;
  /** True when results appear below the focused input, which must stay clear of the keyboard. */
  hasSuggestions?: boolean;
  children: ReactNode;
}

/** The padding of a list that scrolls inside a `Screen`: the gutters and the tab bar's height. */
export function useScreenContentStyle() {
  const paddingBottom = useBottomInset() + spacing.xl;
  return { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom };
}

/** The layout of every screen: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  tint = headerTints.default,
  onRefresh,
  isScrollable = true,
  hasSuggestions,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(isScrollable ? onRefresh : undefined);
  const [footerHeight, setFooterHeight] = useFooterHeight(Boolean(footer));
  const [isScrolled, setIsScrolled] = useState(false);
  const suggestionsHeight = SUGGESTIONS_HEIGHTS[useIsShortScreen() ? 'short' : 'tall'];

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <LinearGradient colors={[tint, colors.page]} style={styles.tint} />
      {header && (
        <View style={styles.header}>
          <CompactArea>{header}</CompactArea>
          {isScrolled && <View style={styles.headerEdge} />}
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl + (hasSuggestions ? suggestionsHeight : 0)}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[
            styles.content,
            contentStyle,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }}>
          <LinearGradient colors={pageFade} style={styles.footerFade} />
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            <CompactArea>{footer}</CompactArea>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  header: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md, gap: spacing.md },
  headerEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.borderStrong,
  },
  content: { flexGrow: 1, gap: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.xl },
  fixedContent: { flex: 1 },
  footerFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.md,
    height: 2 * spacing.md,
    pointerEvents: 'none',
  },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.page,
  },
});
