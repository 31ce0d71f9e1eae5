import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatDuration } from '@/formatting/family';
import { colors, spacing } from '@/theme';

const BAR_HEIGHT = 64;
const BAR_WIDTH = 16;
const EMPTY_BAR_HEIGHT = 4;

/** Keeps a week of a few minutes a day from looking like heavy use. */
const MIN_SCALE_MINUTES = 20;

/** Starts at the first day with any use, because no time is counted before the link. */
function getAverage(counts: number[]): number {
  const firstIndex = counts.findIndex((count) => count > 0);
  if (firstIndex === -1) return 0;
  return Math.round(counts.reduce((sum, count) => sum + count) / (counts.length - firstIndex));
}

interface UsageCardProps {
  /** Earliest first; the last is today. */
  usage: Schemas['UsageDay'][];
  limitMinutes: number | null;
}

/** Today's time in the app, and the week as bars. */
export function UsageCard({ usage, limitMinutes }: UsageCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.usage' });
  const counts = usage.map(({ minuteCount }) => minuteCount);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...counts);
  const days = usage.map(
    ({ date, minuteCount }) => `${formatDate(date, 'weekdayDay')}, ${formatDuration(minuteCount)}`,
  );

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onDarkAccent">
          {t('today')}
        </Text>
        <Row gap="sm" isWrapping style={styles.total}>
          <Text variant="title" color="onDark">
            {formatDuration(counts.at(-1) ?? 0)}
          </Text>
          {limitMinutes !== null && (
            <Text color="onDarkSecondary">
              {t('ofLimit', { limit: formatDuration(limitMinutes) })}
            </Text>
          )}
        </Row>
        <Text variant="small" color="onDarkSecondary">
          {t('average', { time: formatDuration(getAverage(counts)) })}
        </Text>
      </Column>
      <Row
        gap="sm"
        accessible
        role="img"
        aria-label={t('chart', { days: days.join('; ') })}
        style={styles.chart}
      >
        {usage.map(({ date, minuteCount }, index) => {
          const isToday = index === usage.length - 1;
          const color = isToday ? 'onDark' : 'onDarkSecondary';
          const height = Math.max(EMPTY_BAR_HEIGHT, (BAR_HEIGHT * minuteCount) / scaleMinutes);
          return (
            <Column key={date} isFlexible gap="xs">
              <Text variant="tab" color={color} isCentered maxFontSizeMultiplier={1.2}>
                {minuteCount}
              </Text>
              <View style={[styles.bar, { height }, isToday && styles.todayBar]} />
              <Text variant="tab" color={color} isCentered maxFontSizeMultiplier={1.2}>
                {formatDate(date, 'weekday')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  chart: { alignItems: 'flex-end', marginTop: spacing.xs },
  bar: {
    alignSelf: 'center',
    width: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.onDarkBorder,
  },
  todayBar: { backgroundColor: colors.onDarkAccent },
});
