import { setISODay } from 'date-fns/setISODay';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { type PropsWithChildren, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { ListCard, ListRow } from '@/components/ui/List';
import { MaskedField } from '@/components/ui/MaskedField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { capitalize } from '@/formatting/text';
import { CalendarSheet } from '../CalendarSheet';
import type { SlotsFormValues } from './slotsFormSchema';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface FieldProps {
  control: Control<SlotsFormValues>;
  label: string;
}

export function DateField({ control, label, dates }: FieldProps & { dates: string[] }) {
  const { field } = useController({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarBlankIcon}
          title={label}
          description={capitalize(formatDate(field.value, 'weekdayDay'))}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <CalendarSheet
        dates={dates}
        selectedDate={field.value}
        onSelectDate={field.onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Reads "930" and "8:15" as 09:30 and 08:15. */
function padHour(text: string): string {
  return /^([3-9]|\d\D)/.test(text) ? `0${text}` : text;
}

export function TimeField({
  control,
  label,
  name,
}: FieldProps & { name: 'startTime' | 'endTime' }) {
  return (
    <Column isFlexible>
      <MaskedField
        control={control}
        name={name}
        label={label}
        mask={TIME_MASK}
        normalizeText={padHour}
        inputMode="numeric"
        placeholder="00:00"
        selectTextOnFocus
      />
    </Column>
  );
}

function ChipGroup({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>) {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{label}</Text>
      <Row isWrapping gap="sm">
        {children}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

interface NumberFieldProps extends FieldProps {
  name: 'minutes' | 'weekCount';
  values: number[];
  describeValue: (value: number) => string;
}

export function NumberChoiceField({
  control,
  label,
  name,
  values,
  describeValue,
}: NumberFieldProps) {
  const { field } = useController({ control, name });
  return (
    <ChipGroup label={label}>
      {values.map((value) => (
        <View key={value} style={styles.numberChip}>
          <Chip
            role="radio"
            label={String(value)}
            accessibilityLabel={describeValue(value)}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        </View>
      ))}
    </ChipGroup>
  );
}

export function WeekdaysField({ control }: Pick<FieldProps, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const toggleWeekday = (weekday: number) =>
    field.onChange(ISO_WEEKDAYS.filter((day) => field.value.includes(day) !== (day === weekday)));
  return (
    <ChipGroup
      label={t('booking.professionalArea.slots.weekdays')}
      error={fieldState.error?.message}
    >
      {ISO_WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={capitalize(formatDate(setISODay(new Date(), weekday), 'weekday'))}
          isSelected={field.value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ numberChip: { minWidth: 52 } });
