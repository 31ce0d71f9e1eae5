import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { chartBandColor, colors, spacing } from '@/theme';
import type { ChartPoint } from './chartLayout';

/** Names the marks that `points` cause. */
export function ChartLegend({ points }: { points: ChartPoint[] }) {
  const { t } = useTranslation();
  const appPoints = points.filter(({ isFromClinic }) => !isFromClinic);
  const entries = [
    ['band', points.some(({ range }) => range && range.low < range.high)],
    ['clinic', appPoints.length < points.length],
    ['modelChange', new Set(appPoints.map(({ modelVersion }) => modelVersion)).size > 1],
  ] as const;

  return (
    <Row isWrapping style={styles.legend}>
      {entries.map(
        ([key, isShown]) =>
          isShown && (
            <Row key={key} gap="sm" style={styles.entry}>
              <View style={styles[key]} />
              <Text variant="caption" color="textSecondary" style={styles.entry}>
                {t(`progress.chart.legend.${key}`)}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexShrink: 1 },
  band: { width: 16, height: 10, borderRadius: 3, backgroundColor: chartBandColor },
  clinic: { width: 9, height: 9, borderWidth: 2, borderColor: colors.accentGraphic },
  modelChange: { width: 1.5, height: 14, backgroundColor: colors.outline },
});
