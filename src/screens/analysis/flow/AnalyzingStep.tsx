import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, radii } from '@/theme';
import { CaptureLayout } from './CaptureLayout';
import { LineFace } from './LineFace';

const SCAN_DURATION_MS = 1400;

export function AnalyzingStep({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const faceWidth = useIsShortScreen() ? 150 : 230;
  const scanPosition = useSharedValue(0.1);
  useEffect(() => {
    scanPosition.set(withRepeat(withTiming(1.1, { duration: SCAN_DURATION_MS }), -1, true));
  }, [scanPosition]);
  const scanStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: scanPosition.get() * faceWidth }],
  }));

  return (
    <CaptureLayout background={<HeroBackground />}>
      <Column isFlexible gap="xxl" style={styles.content}>
        <View accessible role="progressbar" aria-label={t('analysis.title')}>
          <LineFace width={faceWidth} />
          <Animated.View style={[styles.scanLine, scanStyle]} />
        </View>
        <Column gap="sm">
          <Heading color="onDark" isCentered>
            {t('analysis.analyzing.title')}
          </Heading>
          <Text color="onDarkSecondary" isCentered>
            {t('analysis.analyzing.description')}
          </Text>
        </Column>
      </Column>
      <Button variant="translucent" label={t('common.cancel')} onPress={onCancel} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkAccent,
    boxShadow: `0 0 18px 5px ${colors.accentGraphic}`,
  },
});
