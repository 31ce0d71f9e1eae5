import { StatusBar } from 'expo-status-bar';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseButton } from '@/components/ui/CloseButton';
import { CompactArea } from '@/components/ui/CompactArea';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, sizes, spacing } from '@/theme';

interface CaptureLayoutProps {
  /** A white screen, which lights the face. */
  isLight?: boolean;
  title?: string;
  /** An `IconButton` opposite the close button. */
  action?: ReactNode;
  background?: ReactNode;
  children?: ReactNode;
}

/** The full-screen layout of the camera, review and analyzing steps. */
export function CaptureLayout({
  isLight,
  title,
  action,
  background,
  children,
}: CaptureLayoutProps) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomMargin();
  const backgroundColor = isLight ? colors.card : colors.dark;
  const secondaryColor = isLight ? 'textSecondary' : 'onDarkSecondary';

  return (
    <Column
      isFlexible
      gap={useIsShortScreen() ? 'sm' : 'lg'}
      style={[styles.screen, { paddingTop, paddingBottom, backgroundColor }]}
    >
      {background}
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <CompactArea>
        <Row gap="sm">
          <CloseButton isOnDark={!isLight} />
          <Text
            variant="cardTitle"
            color={isLight ? 'text' : 'onDark'}
            isCentered
            style={styles.title}
          >
            {title ?? t('analysis.title')}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
        {children ?? <Column isFlexible />}
        <Row gap="xs" style={styles.note}>
          <LockSimpleIcon size={14} color={colors[secondaryColor]} />
          <Text variant="caption" color={secondaryColor} style={styles.noteText}>
            {t('analysis.photoDiscarded')}
          </Text>
        </Row>
      </CompactArea>
    </Column>
  );
}

interface CaptureCaptionProps {
  title: string;
  description: string;
  isLight?: boolean;
}

export function CaptureCaption({ title, description, isLight }: CaptureCaptionProps) {
  return (
    <Column>
      <Heading variant="section" color={isLight ? 'text' : 'onDark'} isCentered>
        {title}
      </Heading>
      <Text variant="small" color={isLight ? 'textSecondary' : 'onDarkSecondary'} isCentered>
        {description}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: sizes.gutter },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
  note: { justifyContent: 'center' },
  noteText: { flexShrink: 1 },
});
