import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Period } from '@/api/routine';
import { useDoneStepLogs, useDueSteps } from '@/api/stepLogs';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getWeekDates } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { useQueuedStepLogs } from '@/store/stepLogQueue';
import { colors, radii } from '@/theme';
import { type DayProgress, getPastDayProgress } from './weekProgress';

const MARK_SIZE = 28;
const RING_WIDTH = 2.5;
const RING_RADIUS = (MARK_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ fraction }: { fraction: number }) {
  const ring = { cx: '50%', cy: '50%', r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} style={styles.ring}>
      <Circle {...ring} stroke={colors.accentSoft} />
      <Circle
        {...ring}
        stroke={colors.accentGraphic}
        strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
      />
    </Svg>
  );
}

function getStatus({ doneCount, dueCount }: DayProgress, isToday: boolean) {
  if (doneCount > 0 && doneCount === dueCount) return 'done';
  return doneCount > 0 || isToday ? 'partial' : 'none';
}

function Day({ day, isToday }: { day: DayProgress; isToday: boolean }) {
  const { t } = useTranslation();
  const { date, doneCount, dueCount } = day;
  const status = getStatus(day, isToday);
  const name = formatDate(date, 'weekdayDay');
  return (
    <Column
      accessible
      role="img"
      aria-label={t(`routine.week.${status}`, { day: name, doneCount, dueCount })}
      gap="xs"
      isFlexible
      style={styles.day}
    >
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'textSecondary'}
      >
        {formatDate(date, 'weekdayInitial').toUpperCase()}
      </Text>
      {status === 'partial' ? (
        <ProgressRing fraction={doneCount / dueCount} />
      ) : (
        <View style={[styles.mark, status === 'done' && styles.doneMark]}>
          {status === 'done' && <CheckIcon size={15} weight="bold" color={colors.accent} />}
        </View>
      )}
    </Column>
  );
}

/** The last seven days of one period. A missed day is a plain dot, and no streak is counted. */
export function WeekStrip({ period, today }: { period: Period; today: DayProgress }) {
  const { t } = useTranslation();
  const history = {
    dueDays: useDueSteps().data ?? [],
    doneLogs: useDoneStepLogs(),
    queuedLogs: useQueuedStepLogs(),
  };
  const days = getWeekDates(today.date).map((date) =>
    date === today.date ? today : getPastDayProgress(date, period, history),
  );
  return (
    <Row aria-label={t(`routine.week.title.${period}`)} role="group">
      {days.map((day) => (
        <Day key={day.date} day={day} isToday={day === today} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  doneMark: { backgroundColor: colors.accentSoft },
});
