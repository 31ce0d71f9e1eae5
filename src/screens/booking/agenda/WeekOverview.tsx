import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStatusColor } from '@/components/booking/AgendaAppointmentRow';
import { ListCard } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type AgendaDay, isFreePeriod } from '@/domain/agenda';
import { formatDate } from '@/formatting/dates';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radii, spacing } from '@/theme';
import { describeDays } from './describeDays';

/** The day's slots in order. The counts beside it carry the same information. */
function OccupancyBar({ timeline }: Pick<AgendaDay, 'timeline'>) {
  return (
    <Row style={styles.bar}>
      {timeline.map((item) =>
        isFreePeriod(item) ? (
          <View
            key={item.startTime}
            style={[styles.segment, styles.freeSegment, { flex: item.slots.length }]}
          />
        ) : (
          <View
            key={item.id}
            style={[styles.segment, { backgroundColor: getStatusColor(item.status) }]}
          />
        ),
      )}
    </Row>
  );
}

function DayRow({
  day,
  isToday,
  onPress,
}: {
  day: AgendaDay;
  isToday: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const counts = describeDays(t, [day]);
  const periods = day.timeline
    .filter(isFreePeriod)
    .map(({ startTime, endTime }) => `${startTime}–${endTime}`);
  const shownCount = useIsNarrowScreen() ? 1 : 2;
  const otherCount = periods.length - shownCount;
  const freeTimes = `${periods.slice(0, shownCount).join(', ')}${otherCount > 0 ? ` +${otherCount}` : ''}`;
  const isEmpty = day.timeline.length === 0;

  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'weekdayDay')}: ${counts}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column style={[styles.date, isToday && styles.today]}>
        <Text variant="caption" color={isToday ? 'accent' : 'textSecondary'}>
          {formatDate(day.date, 'weekday')}
        </Text>
        <Text variant="cardTitle" color={isToday ? 'accent' : 'text'}>
          {Number(day.date.slice(8))}
        </Text>
      </Column>
      <Column isFlexible gap="xs">
        <Text
          variant={isEmpty ? 'small' : 'smallStrong'}
          color={isEmpty ? 'textSecondary' : 'text'}
        >
          {counts}
        </Text>
        {!isEmpty && <OccupancyBar timeline={day.timeline} />}
        {periods.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('booking.professionalArea.agenda.freeTimes', { times: freeTimes })}
          </Text>
        )}
      </Column>
      <CaretRightIcon size={16} color={colors.outline} />
    </Touchable>
  );
}

interface WeekOverviewProps {
  days: AgendaDay[];
  today: string;
  onOpenDate: (date: string) => void;
}

export function WeekOverview({ days, today, onOpenDate }: WeekOverviewProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Text variant="small" color="textSecondary">
        {t('booking.professionalArea.agenda.weekTotal', { counts: describeDays(t, days) })}
      </Text>
      <ListCard>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={day.date === today}
            onPress={() => onOpenDate(day.date)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    minWidth: 44,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    alignItems: 'center',
  },
  today: { backgroundColor: colors.tint },
  bar: { gap: 2 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill },
  freeSegment: { borderWidth: 1, borderColor: colors.borderStrong },
});
