import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { registerOpenSheet } from '@/store/openSheets';
import { colors, radii, sizes, spacing } from '@/theme';
import { CompactArea } from './CompactArea';
import { SectionHeader } from './Headers';
import { IconButton } from './IconButton';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Rendered at the root: context from inside the screen, such as its route, is not available. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t('common.dismissSheet')}
      accessibilityHint=""
    />
  );
}

// The library's default background and handle announce themselves, in English, as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ isOpen, onClose, title, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const bottomMargin = useBottomMargin() + spacing.sm;
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from the scrolling content, so that reserves the footer's space.
  const paddingBottom = footer ? footerHeight + spacing.lg : bottomMargin;
  useAndroidBack(isOpen ? onClose : undefined);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  useEffect(() => {
    // Dismissing a sheet that the user already swiped away would stop it from opening again.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  const handleDismiss = () => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      topInset={topInset}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          <SectionHeader title={title}>
            <IconButton icon={XIcon} accessibilityLabel={t('common.close')} onPress={onClose} />
          </SectionHeader>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomMargin }]}
        >
          <CompactArea>{footer}</CompactArea>
        </View>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  content: { paddingHorizontal: sizes.gutter, gap: spacing.lg },
});
