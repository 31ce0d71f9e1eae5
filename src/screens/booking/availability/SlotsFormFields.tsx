import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { MaskedField } from '@/components/ui/MaskedField';
import { Column } from '@/components/ui/Stack';
import { capitalize } from '@/formatting/text';
import { ChipGroup } from '../ChipGroup';
import { formatWeekday } from '../formatWeekday';
import type { SlotsFormValues } from './slotsFormSchema';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface FieldProps {
  control: Control<SlotsFormValues>;
  label: string;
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
          label={capitalize(formatWeekday(weekday))}
          isSelected={field.value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ numberChip: { minWidth: 52 } });
