import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { Schemas } from '@/api/types';
import { CompactArea } from '@/components/ui/CompactArea';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type AgendaDay, getAgendaDay, listWeekDates } from '@/domain/agenda';
import { formatDate } from '@/formatting/dates';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radii, spacing, tones } from '@/theme';
import { describeDays } from './describeDays';

/** The number of appointments, or a lock on a blocked day without any. */
function DayCount({ day, isSelected }: { day: AgendaDay | undefined; isSelected: boolean }) {
  const count = day?.appointments.length ?? 0;
  if (count === 0) {
    return (
      <View style={styles.count}>
        {day?.isBlocked && (
          <LockSimpleIcon
            size={14}
            weight="fill"
            color={isSelected ? colors.onDarkSecondary : colors.outline}
          />
        )}
      </View>
    );
  }
  const hasPending = day?.appointments.some(({ status }) => status === 'pending');
  const { color, background } = tones[hasPending ? 'warning' : 'accent'];
  return (
    <View style={[styles.count, { backgroundColor: colors[background] }]}>
      <Text variant="tab" color={color}>
        {count}
      </Text>
    </View>
  );
}

interface WeekStripProps {
  /** Undefined while the week loads. */
  agenda: Schemas['Agenda'] | undefined;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekStrip({ agenda, today, selectedDate, onSelectDate }: WeekStripProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isNarrow = useIsNarrowScreen();
  return (
    <CompactArea>
      <Row role="radiogroup" style={isNarrow && styles.narrowStrip}>
        {listWeekDates(selectedDate).map((date) => {
          const day = agenda && getAgendaDay(agenda, date);
          const isSelected = date === selectedDate;
          const numberColor = date === today ? 'accent' : 'text';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={[formatDate(date, 'weekdayDay'), day && describeDays(t, [day])]
                .filter(Boolean)
                .join(': ')}
              aria-checked={isSelected}
              onPress={() => {
                haptics.play('selection');
                onSelectDate(date);
              }}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="caption" color={isSelected ? 'onDarkSecondary' : 'textSecondary'}>
                {formatDate(date, 'weekday')}
              </Text>
              <Text variant="cardTitle" color={isSelected ? 'onDark' : numberColor}>
                {Number(date.slice(8))}
              </Text>
              <DayCount day={day} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </Row>
    </CompactArea>
  );
}

const styles = StyleSheet.create({
  // The strip extends into the gutters, so that a day is 44 points wide on a 320-point screen.
  narrowStrip: { marginHorizontal: -14 },
  day: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    alignItems: 'center',
    gap: 2,
  },
  selectedDay: { backgroundColor: colors.text },
  count: {
    minWidth: 22,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
