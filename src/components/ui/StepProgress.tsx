import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';

export function StepProgress({ number, total }: { number: number; total: number }) {
  const { t } = useTranslation();
  const label = t('common.stepProgress', { number, total });
  return (
    <Row isFlexible gap="md" accessible role="progressbar" aria-label={label}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * number) / total}%` }]} />
      </View>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.accentSoft },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accentGraphic },
});
