import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/api/analysis';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatTone } from '@/formatting/numbers';
import { colors, radii, skinToneColors, spacing } from '@/theme';
import { useCountUp } from './useCountUp';

interface TileProps {
  label: string;
  value: string | number;
  accessibilityLabel: string;
  /** Follows the value. */
  children: ReactNode;
}

function Tile({ label, value, accessibilityLabel, children }: TileProps) {
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.tile}>
      <Text variant="caption" color="onDarkSecondary">
        {label}
      </Text>
      <Row gap="xs" style={styles.valueRow}>
        <Text variant="title" color="onDark">
          {value}
        </Text>
        {children}
      </Row>
    </View>
  );
}

function ScoreTile({ label, value }: { label: string; value: number }) {
  const { t } = useTranslation();
  return (
    <Tile
      label={label}
      value={useCountUp(value)}
      accessibilityLabel={t('analysis.result.score', { label, value })}
    >
      <Text variant="caption" color="onDarkSecondary">
        /100
      </Text>
    </Tile>
  );
}

export function MetricTiles({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const tone = formatTone(analysis.tone);
  return (
    <Row gap="sm" isWrapping>
      <Tile label={t('terms.tone')} value={tone} accessibilityLabel={`${t('terms.tone')} ${tone}`}>
        <View style={[styles.swatch, { backgroundColor: skinToneColors[analysis.tone - 1] }]} />
      </Tile>
      <ScoreTile label={t('terms.metric.texture')} value={analysis.texture} />
      <ScoreTile label={t('terms.metric.oiliness')} value={analysis.oiliness} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: 10,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkSurface,
  },
  valueRow: { alignItems: 'baseline' },
  swatch: {
    alignSelf: 'center',
    width: 20,
    height: 20,
    marginLeft: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onDarkSecondary,
  },
});
