import { valibotResolver } from '@hookform/resolvers/valibot';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnListing } from '@/api/listing';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { BackHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toIsoDate } from '@/formatting/dates';
import { DateField, NumberChoiceField, TimeField, WeekdaysField } from './SlotsFormFields';
import { createSlotsFormSchema, type SlotsFormValues } from './slotsFormSchema';

const MODES = ['weekly', 'single'] as const;
const DURATIONS_MINUTES = [15, 20, 30, 45, 60];
const WEEK_COUNTS = [1, 2, 4, 8, 12];

interface SlotsFormProps {
  listing: OwnListing;
  initialDate: string;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (values: SlotsFormValues) => void;
}

export function SlotsForm({ listing, initialDate, isSubmitting, error, onSubmit }: SlotsFormProps) {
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
    resolver: valibotResolver(createSlotsFormSchema(t)),
    // Otherwise the resolver stops at the first invalid field.
    criteriaMode: 'all',
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const isWeekly = mode.value === 'weekly';
  const bookablePeriod = { start: parseISO(listing.today), end: parseISO(listing.lastSlotDate) };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('doctors.area.slots.submit')}
        isLoading={isSubmitting}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('doctors.area.slots.title')} />} footer={footer}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`doctors.area.slots.mode.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {isWeekly && <WeekdaysField control={control} />}
      <DateField
        control={control}
        label={t(`doctors.area.slots.${isWeekly ? 'startDate' : 'date'}`)}
        dates={eachDayOfInterval(bookablePeriod).map(toIsoDate)}
      />
      <Row gap="md" style={styles.times}>
        <TimeField
          control={control}
          name="startTime"
          label={t(`doctors.area.slots.${isWeekly ? 'startTime' : 'time'}`)}
        />
        {isWeekly && (
          <TimeField control={control} name="endTime" label={t('doctors.area.slots.endTime')} />
        )}
      </Row>
      <NumberChoiceField
        control={control}
        name="minutes"
        label={t('doctors.area.slots.duration')}
        values={DURATIONS_MINUTES}
        describeValue={(minutes) => t('doctors.slots.duration', { minutes })}
      />
      {isWeekly && (
        <NumberChoiceField
          control={control}
          name="weekCount"
          label={t('doctors.area.slots.repeat')}
          values={WEEK_COUNTS}
          describeValue={(count) => t('doctors.area.slots.weekCount', { count })}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('doctors.area.slots.timeZone', { city: listing.city })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
