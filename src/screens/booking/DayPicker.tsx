import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/formatting/dates';
import { capitalize } from '@/formatting/text';
import { colors, radii, sizes, spacing } from '@/theme';
import { CalendarSheet, type DateChoice } from './CalendarSheet';

const TILE_WIDTH = 60;
const TILE_STRIDE = TILE_WIDTH + spacing.sm;
const TILE_MAX_FONT_SCALE = 1.4;

function DayTile(props: { date: string; isSelected: boolean; onPress: () => void }) {
  const { date, isSelected, onPress } = props;
  const { haptics } = useAdapters();
  const textProps = {
    color: isSelected ? 'onDark' : 'text',
    maxFontSizeMultiplier: TILE_MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'weekdayDay')}
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="caption" {...textProps}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="cardTitle" {...textProps}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="tab" {...textProps} color={isSelected ? 'onDarkSecondary' : 'textSecondary'}>
        {formatDate(date, 'shortMonth')}
      </Text>
    </Touchable>
  );
}

/** A section heading, a scrolling strip of `dates`, and a calendar that offers the same dates. */
export function DayPicker({ title, ...choice }: DateChoice & { title: string }) {
  const { dates, selectedDate, onSelectDate } = choice;
  const { t } = useTranslation();
  const listRef = useRef<FlatList<string>>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const month = capitalize(formatDate(selectedDate, 'month'));
  const selectedIndex = dates.indexOf(selectedDate);

  useEffect(() => {
    // Keeps one earlier day in view.
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * TILE_STRIDE });
  }, [selectedIndex]);

  return (
    <Column gap="sm">
      <SectionHeader title={title}>
        <Button
          variant="link"
          isCompact
          icon={CalendarBlankIcon}
          label={month}
          accessibilityLabel={t('booking.slots.openCalendar', { month })}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.calendarButton}
        />
      </SectionHeader>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={dates}
        extraData={selectedDate}
        keyExtractor={(date) => date}
        getItemLayout={(_, index) => ({ index, length: TILE_STRIDE, offset: index * TILE_STRIDE })}
        renderItem={({ item: date }) => (
          <DayTile
            date={date}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        )}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
      <CalendarSheet {...choice} isOpen={isCalendarOpen} onClose={() => setIsCalendarOpen(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  calendarButton: { marginRight: -spacing.sm },
  strip: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  stripContent: { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - spacing.sm },
  tile: {
    width: TILE_WIDTH,
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    alignItems: 'center',
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.text },
});
