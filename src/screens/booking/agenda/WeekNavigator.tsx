import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnProfessional } from '@/api/professionalArea';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getWeekStart } from '@/domain/agenda';
import { addDaysToDate, toIsoMonth } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';
import { colors, sizes, spacing } from '@/theme';
import { CalendarSheet } from '../CalendarSheet';

/** As in "11 – 17 jan" or "25 jan – 2 fev". */
function formatWeek(weekStart: string): string {
  const weekEnd = addDaysToDate(weekStart, 6);
  const isOneMonth = toIsoMonth(weekStart) === toIsoMonth(weekEnd);
  const start = isOneMonth ? Number(weekStart.slice(8)) : formatDate(weekStart, 'shortDay');
  return `${start} – ${formatDate(weekEnd, 'shortDay')}`;
}

interface WeekNavigatorProps {
  professional: OwnProfessional;
  date: string;
  onSelectDate: (date: string) => void;
}

export function WeekNavigator({ professional, date, onSelectDate }: WeekNavigatorProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.agenda' });
  const { today, agendaDates, lastSlotDate } = professional;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const weekStart = getWeekStart(date);
  const week = formatWeek(weekStart);

  const moveByDays = (dayCount: number) => {
    const newWeekStart = addDaysToDate(weekStart, dayCount);
    onSelectDate(newWeekStart === getWeekStart(today) ? today : newWeekStart);
  };

  return (
    <Row gap="xs">
      <Touchable
        aria-label={t('openCalendar', { week })}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.title}
      >
        <Text variant="section" style={styles.titleText}>
          {week}
        </Text>
        <CaretDownIcon size={16} color={colors.accent} />
      </Touchable>
      {weekStart !== getWeekStart(today) && (
        <Chip label={t('today')} onPress={() => onSelectDate(today)} />
      )}
      <IconButton
        icon={CaretLeftIcon}
        accessibilityLabel={t('previousWeek')}
        onPress={() => moveByDays(-7)}
      />
      <IconButton
        icon={CaretRightIcon}
        accessibilityLabel={t('nextWeek')}
        isDisabled={weekStart >= getWeekStart(lastSlotDate)}
        onPress={() => moveByDays(7)}
      />
      <CalendarSheet
        dates={[...new Set([...agendaDates, today, date])].sort()}
        selectedDate={date}
        onSelectDate={onSelectDate}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
