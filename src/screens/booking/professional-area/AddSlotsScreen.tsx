import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useAddSlots } from '@/api/professionalArea';
import { toIsoDate } from '@/domain/dates';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { SlotsForm } from './SlotsForm';
import type { SlotsFormValues } from './slotsFormSchema';

function toRequest({ mode, date, startTime, minutes, ...weeklyValues }: SlotsFormValues) {
  return mode === 'single'
    ? { date, time: startTime, minutes }
    : { startDate: date, startTime, minutes, ...weeklyValues };
}

function getFirstSlotDate({ mode, date, weekdays }: SlotsFormValues): string {
  if (mode === 'single') return date;
  const start = parseISO(date);
  const dayOffsets = weekdays.map((weekday) => (weekday - getISODay(start) + 7) % 7);
  return toIsoDate(addDays(start, Math.min(...dayOffsets)));
}

export function AddSlotsScreen({ navigation, route }: RootScreenProps<'AddSlots'>) {
  const { professional, date = professional.today } = route.params;
  const { t } = useTranslation();
  const addSlots = useAddSlots();

  const submitSlots = (values: SlotsFormValues) =>
    addSlots.mutate(toRequest(values), {
      onSuccess: (result) => {
        const { createdCount, skippedCount } =
          'createdCount' in result ? result : { createdCount: 1, skippedCount: 0 };
        const added = t('booking.professionalArea.slots.added', { count: createdCount });
        const skipped = t('booking.professionalArea.slots.skipped', { count: skippedCount });
        showToast(skippedCount > 0 ? `${added} ${skipped}` : added);
        navigation.popTo('ProfessionalArea', { tab: 'agenda', date: getFirstSlotDate(values) });
      },
    });

  return (
    <SlotsForm
      professional={professional}
      initialDate={date < professional.today ? professional.today : date}
      isSubmitting={addSlots.isPending}
      error={addSlots.error}
      onSubmit={submitSlots}
    />
  );
}
