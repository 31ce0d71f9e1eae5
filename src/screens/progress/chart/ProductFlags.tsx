import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { LineBox } from '@/components/ui/LineBox';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatList } from '@/formatting/lists';
import { colors, radii, spacing } from '@/theme';
import type { ProductFlag } from './listProductFlags';

export const FLAG_SIZE = 18;

function Flag({ index, style }: { index: number; style?: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.flag, style]}>
      <Text variant="tab" color="warning" maxFontSizeMultiplier={1}>
        {index + 1}
      </Text>
    </View>
  );
}

/** The flags above a plot of `width`. Flags of close dates move apart, so that each can be read. */
export function FlagRow({ xs, width }: { xs: number[]; width: number }) {
  return xs.map((_x, index) => {
    const minCenter = Math.max(
      ...xs.slice(0, index + 1).map((x, earlierIndex) => x + (index - earlierIndex) * FLAG_SIZE),
    );
    const maxCenter = width - (xs.length - index - 0.5) * FLAG_SIZE;
    const left = Math.min(minCenter, maxCenter) - FLAG_SIZE / 2;
    return <Flag key={index} index={index} style={[styles.plotFlag, { left }]} />;
  });
}

export function ProductFlagLegend({ flags }: { flags: ProductFlag[] }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <Column gap="sm" style={styles.legend}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('progress.chart.productStarts')}
      </Text>
      {flags.map(({ date, names }, index) => (
        <Row key={date} gap="sm" style={styles.entry}>
          <LineBox variant="caption">
            <Flag index={index} />
          </LineBox>
          <Text variant="caption" color="textSecondary" style={styles.entryText}>
            <Text variant="captionStrong">{`${formatDate(date, 'shortDay')} `}</Text>
            {formatList(t, names)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  flag: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.star,
    backgroundColor: colors.warningTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plotFlag: { position: 'absolute', top: -FLAG_SIZE },
  legend: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  entry: { alignItems: 'flex-start' },
  entryText: { flex: 1 },
});
