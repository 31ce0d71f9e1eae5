import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SlotPattern, useAddSlot, useAddSlotPattern } from '@/api/professionalArea';
import { Sheet } from '@/components/ui/Sheet';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { PatternPreview } from './PatternPreview';
import { SlotsForm } from './SlotsForm';
import type { SlotsFormValues } from './slotsFormSchema';

export function AddSlotsScreen({ navigation, route }: RootScreenProps<'AddSlots'>) {
  const { professional, date: initialDate } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.slots' });
  const addSlot = useAddSlot();
  const addPattern = useAddSlotPattern();
  const [pattern, setPattern] = useState<SlotPattern>();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const showAgenda = (createdCount: number, date: string) => {
    showToast(t('added', { count: createdCount }));
    navigation.popTo('ProfessionalArea', { view: 'day', date });
  };
  const submitForm = ({ mode, date, startTime, minutes, ...weeklyValues }: SlotsFormValues) => {
    if (mode === 'single') {
      addSlot.mutate(
        { date, time: startTime, minutes },
        { onSuccess: (slot) => showAgenda(1, slot.localDate) },
      );
      return;
    }
    addSlot.reset();
    addPattern.reset();
    setPattern({ startDate: date, startTime, minutes, ...weeklyValues });
    setIsPreviewOpen(true);
  };
  const savePattern = (previewedPattern: SlotPattern) =>
    addPattern.mutate(previewedPattern, {
      onSuccess: ({ createdCount, dates }) => {
        setIsPreviewOpen(false);
        showAgenda(createdCount, dates[0] ?? initialDate);
      },
    });

  return (
    <>
      <SlotsForm
        professional={professional}
        initialDate={initialDate}
        isSubmitting={addSlot.isPending}
        error={addSlot.error}
        onSubmit={submitForm}
      />
      <Sheet
        isOpen={isPreviewOpen}
        title={t('previewTitle')}
        onClose={() => setIsPreviewOpen(false)}
      >
        {pattern && (
          <PatternPreview
            pattern={pattern}
            isSaving={addPattern.isPending}
            error={addPattern.error}
            onSave={() => savePattern(pattern)}
            onEdit={() => setIsPreviewOpen(false)}
          />
        )}
      </Sheet>
    </>
  );
}
