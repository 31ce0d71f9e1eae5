import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnProfessional } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { ListCard } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DateRow } from './DateRow';
import { NumberChoiceField, TimeField, WeekdaysField } from './SlotsFormFields';
import { createSlotsFormSchema, type SlotsFormValues } from './slotsFormSchema';

const MODES = ['weekly', 'single'] as const;
const DURATIONS_MINUTES = [15, 20, 30, 45, 60];
const WEEK_COUNTS = [1, 2, 4, 8, 12];

interface SlotsFormProps {
  professional: OwnProfessional;
  initialDate: string;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (values: SlotsFormValues) => void;
}

export function SlotsForm({
  professional,
  initialDate,
  isSubmitting,
  error,
  onSubmit,
}: SlotsFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<SlotsFormValues>({
    defaultValues: {
      mode: 'weekly',
      date: initialDate,
      startTime: '09:00',
      endTime: '12:00',
      minutes: 30,
      weekdays: [],
      weekCount: 4,
    },
    resolver: createFormResolver(createSlotsFormSchema(t)),
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const isWeekly = mode.value === 'weekly';
  const { field: date } = useController({ control, name: 'date' });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(`booking.professionalArea.slots.${isWeekly ? 'preview' : 'submit'}`)}
        isLoading={isSubmitting}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
  return (
    <Screen
      header={<BackHeader title={t('booking.professionalArea.slots.title')} />}
      footer={footer}
    >
      <SegmentedControl
        options={MODES.map((value) => ({
          value,
          label: t(`booking.professionalArea.slots.mode.${value}`),
        }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {isWeekly && <WeekdaysField control={control} />}
      <ListCard>
        <DateRow
          label={t(`booking.professionalArea.slots.${isWeekly ? 'startDate' : 'date'}`)}
          value={date.value}
          minDate={professional.today}
          maxDate={professional.lastSlotDate}
          onChange={date.onChange}
        />
      </ListCard>
      <Row gap="md" style={styles.times}>
        <TimeField
          control={control}
          name="startTime"
          label={t(`booking.professionalArea.slots.${isWeekly ? 'startTime' : 'time'}`)}
        />
        {isWeekly && (
          <TimeField
            control={control}
            name="endTime"
            label={t('booking.professionalArea.slots.endTime')}
          />
        )}
      </Row>
      <NumberChoiceField
        control={control}
        name="minutes"
        label={t('booking.professionalArea.slots.duration')}
        values={DURATIONS_MINUTES}
        describeValue={(minutes) => t('booking.slots.duration', { minutes })}
      />
      {isWeekly && (
        <NumberChoiceField
          control={control}
          name="weekCount"
          label={t('booking.professionalArea.slots.repeat')}
          values={WEEK_COUNTS}
          describeValue={(count) => t('booking.professionalArea.slots.weekCount', { count })}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('booking.professionalArea.slots.timeZone', { city: professional.city })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
