import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useAdapters } from '@/adapters/adapters';
import { toIsoDate, toIsoMonth } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';
import { capitalize } from '@/formatting/text';
import { colors, radii, sizes } from '@/theme';
import { CompactArea } from './CompactArea';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

const DAY_DIAMETER = 38;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader() {
  const sunday = startOfWeek(new Date());
  return (
    <Row aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Column key={index} isFlexible>
          <Text variant="captionStrong" color="textSecondary" isCentered>
            {formatDate(addDays(sunday, index), 'weekdayInitial').toUpperCase()}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface DayProps {
  date?: DateData;
  marking?: { marked?: boolean; selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking, onPress }: DayProps) {
  if (!date) return null;
  if (!marking?.marked) {
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="small" color="textSecondary">
          {date.day}
        </Text>
      </View>
    );
  }
  const color = marking.selected ? 'onDark' : 'accent';
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date.dateString, 'weekdayDay')}
      aria-checked={marking.selected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, marking.selected && styles.selectedCircle]}>
        <Text variant="smallStrong" color={color}>
          {date.day}
        </Text>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** The visible month, as YYYY-MM. So are `minMonth` and `maxMonth`. */
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onMonthChange: (month: string) => void;
  /** The marked days, as YYYY-MM-DD. No other day can be selected. */
  selectableDates: string[];
  selectedDate?: string;
  onSelectDate: (date: string) => void;
}

/** One month, with weeks from Sunday. It belongs directly between a screen's or sheet's gutters. */
export function MonthCalendar({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
  selectableDates,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const firstDate = `${month}-01`;
  const markedDates = Object.fromEntries(
    selectableDates.map((date) => [date, { marked: true, selected: date === selectedDate }]),
  );

  const changeMonth = (monthOffset: number) => {
    const nextDate = addMonths(parseISO(firstDate), monthOffset);
    AccessibilityInfo.announceForAccessibility(formatDate(nextDate, 'monthYear'));
    onMonthChange(toIsoMonth(toIsoDate(nextDate)));
  };

  return (
    <CompactArea>
      <Column gap="sm">
        <Row gap="sm">
          <IconButton
            icon={CaretLeftIcon}
            accessibilityLabel={t('common.previousMonth')}
            isDisabled={minMonth !== undefined && month <= minMonth}
            onPress={() => changeMonth(-1)}
          />
          <Column isFlexible>
            <Heading variant="cardTitle" isCentered>
              {capitalize(formatDate(firstDate, 'monthYear'))}
            </Heading>
          </Column>
          <IconButton
            icon={CaretRightIcon}
            accessibilityLabel={t('common.nextMonth')}
            isDisabled={maxMonth !== undefined && month >= maxMonth}
            onPress={() => changeMonth(1)}
          />
        </Row>
        {/* Calendar reads `current` only on mount, and memoizes the days with their labels. */}
        <Calendar
          key={`${month} ${i18n.language}`}
          current={firstDate}
          hideExtraDays
          markedDates={markedDates}
          customHeader={WeekdayHeader}
          dayComponent={Day}
          onDayPress={({ dateString }) => {
            haptics.play('selection');
            onSelectDate(dateString);
          }}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </Column>
    </CompactArea>
  );
}

const styles = StyleSheet.create({
  // The grid extends into the gutters, so that a day is 44 points wide on a 320-point screen.
  calendar: { marginHorizontal: -14, paddingLeft: 0, paddingRight: 0 },
  weekdays: { minHeight: 28 },
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: DAY_DIAMETER,
    maxWidth: '94%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCircle: { backgroundColor: colors.accent },
  dot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: radii.pill },
});
