import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenSheetsStore } from '@/store/openSheets';
import { hideToast, useToastStore } from '@/store/toast';
import { radii, sizes, spacing } from '@/theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/**
 * Renders the message of `showToast`, above the tab bar, a footer and the keyboard. It would cover
 * a sheet's buttons, so opening a sheet dismisses it, and a later message waits for the sheet to close.
 */
export function Toast() {
  const message = useToastStore((state) => state.message);
  const isSheetOpen = useOpenSheetsStore(({ openSheetCount }) => openSheetCount > 0);
  const footerHeight = useToastStore((state) => state.footer?.height ?? 0);
  // The footer's height includes the safe area, and Snackbar adds that itself.
  const bottom = Math.max(sizes.tabBar + spacing.md, footerHeight - useSafeAreaInsets().bottom);
  useAnnouncement(message);
  useEffect(() => {
    if (isSheetOpen) hideToast();
  }, [isSheetOpen]);

  if (message === null || isSheetOpen) return null;
  return (
    <KeyboardStickyView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Snackbar
        key={message}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={hideToast}
        wrapperStyle={[styles.wrapper, { bottom }]}
        style={styles.toast}
      >
        <Text variant="small" color="onDark">
          {message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  wrapper: { pointerEvents: 'none' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
});
