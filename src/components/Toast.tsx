import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideToast, useToastStore } from '@/store/toast';
import { radii, sizes, spacing } from '@/theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Renders the message of `showToast`, above the tab bar or a footer. */
export function Toast() {
  const message = useToastStore((state) => state.message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Text variant="small" color="onDark">
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: sizes.tabBar + spacing.md, pointerEvents: 'none' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
});
