import { useQuery, useQueryClient } from '@tanstack/react-query';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createFreeSlotsQuery, type ProfessionalDetail, type Slot } from '@/api/professionals';
import { TimeZoneLabel } from '@/components/booking/TimeZoneLabel';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column, Row } from '@/components/ui/Stack';
import { sizes, spacing } from '@/theme';
import { DayPicker } from './DayPicker';

const PREFETCHED_DAY_COUNT = 3;

interface SlotChoice {
  selectedSlotId?: string;
  onSelectSlot: (slot: Slot) => void;
}

function SlotGrid({ slots, selectedSlotId, onSelectSlot }: SlotChoice & { slots: Slot[] }) {
  const { t } = useTranslation();
  const [firstSlot] = slots;
  if (!firstSlot) {
    return <Notice tone="neutral" icon={CalendarXIcon} message={t('booking.slots.noneOnDay')} />;
  }
  return (
    <Column gap="sm">
      <ShiftGuard itemKeys={slots.map(({ id }) => id)}>
        <Row isWrapping gap="sm">
          {slots.map((slot) => (
            <View key={slot.id} style={styles.slot}>
              <Chip
                role="radio"
                label={slot.localTime}
                isSelected={slot.id === selectedSlotId}
                onPress={() => onSelectSlot(slot)}
              />
            </View>
          ))}
        </Row>
      </ShiftGuard>
      <TimeZoneLabel start={firstSlot} />
    </Column>
  );
}

function DaySlots(props: SlotChoice & { professional: ProfessionalDetail; date: string }) {
  const { professional, date, ...choice } = props;
  const { id, availableDates } = professional;
  const queryClient = useQueryClient();
  const query = useQuery(createFreeSlotsQuery(id, date));

  useEffect(() => {
    const nextDates = availableDates.filter((availableDate) => availableDate > date);
    for (const nextDate of nextDates.slice(0, PREFETCHED_DAY_COUNT)) {
      // Any cached copy serves, because selecting the day refetches it.
      void queryClient.prefetchQuery({
        ...createFreeSlotsQuery(id, nextDate),
        staleTime: Infinity,
      });
    }
  }, [queryClient, id, availableDates, date]);

  return (
    <InlineQueryView query={query} skeletonHeight={sizes.touchTarget * 2 + spacing.sm}>
      {({ items }) => <SlotGrid key={date} slots={items} {...choice} />}
    </InlineQueryView>
  );
}

interface SlotPickerProps extends SlotChoice {
  professional: ProfessionalDetail;
  initialDate?: string;
}

/** The professional's free slots, one day at a time. */
export function SlotPicker({ professional, initialDate = '', ...choice }: SlotPickerProps) {
  const { t } = useTranslation();
  const [chosenDate, setChosenDate] = useState(initialDate);
  const { availableDates } = professional;
  // `chosenDate` is removed from `availableDates` when its last slot is taken.
  const date = availableDates.find((candidate) => candidate >= chosenDate) ?? availableDates.at(-1);
  const title = t('booking.slots.title');

  if (date === undefined) {
    return (
      <Column gap="md">
        <SectionHeader title={title} />
        <Notice tone="neutral" icon={CalendarXIcon} message={t('booking.slots.none')} />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <DayPicker
        title={title}
        dates={availableDates}
        selectedDate={date}
        onSelectDate={setChosenDate}
      />
      <DaySlots professional={professional} date={date} {...choice} />
    </Column>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: 81 } });
