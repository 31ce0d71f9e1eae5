import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme';

/** The gap between the screen's bottom edge and a bar or button that floats above it. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height that the home indicator and, on a tab screen, the floating tab bar cover. */
export function useBottomInset(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isTabScreen ? sizes.tabBar : 0);
}
