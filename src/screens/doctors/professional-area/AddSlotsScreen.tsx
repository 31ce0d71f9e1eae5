import { useTranslation } from 'react-i18next';
import { useAddSlots } from '@/api/listing';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { SlotsForm } from './SlotsForm';
import type { SlotsFormValues } from './slotsFormSchema';

function toRequest({ mode, date, startTime, minutes, ...weeklyValues }: SlotsFormValues) {
  return mode === 'single'
    ? { date, time: startTime, minutes }
    : { startDate: date, startTime, minutes, ...weeklyValues };
}

export function AddSlotsScreen({ navigation, route }: RootScreenProps<'AddSlots'>) {
  const { listing, date = listing.today } = route.params;
  const { t } = useTranslation();
  const addSlots = useAddSlots();

  const submit = (values: SlotsFormValues) =>
    addSlots.mutate(toRequest(values), {
      onSuccess: ({ createdCount, skippedCount }) => {
        const added = t('doctors.area.slots.added', { count: createdCount });
        const skipped = t('doctors.area.slots.skipped', { count: skippedCount });
        showToast(skippedCount > 0 ? `${added} ${skipped}` : added);
        navigation.popTo('ProfessionalArea', { tab: 'agenda', date: values.date });
      },
    });

  return (
    <SlotsForm
      listing={listing}
      initialDate={date < listing.today ? listing.today : date}
      isSubmitting={addSlots.isPending}
      error={addSlots.error}
      onSubmit={submit}
    />
  );
}
