import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { useRescheduleAppointment } from '@/api/appointments';
import { hasErrorCode } from '@/api/errors';
import { type Slot, useProfessional, useRefreshProfessional } from '@/api/professionals';
import { useControls } from '@/api/supervision';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSlotStart } from '@/formatting/slots';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { RetiredProfessional } from '../RetiredProfessional';
import { SlotBar } from '../SlotBar';
import { SlotPicker } from '../SlotPicker';

export function RescheduleScreen({ navigation, route }: RootScreenProps<'Reschedule'>) {
  const { appointment, professional } = route.params;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const detailQuery = useProfessional(professional.id);
  const refreshProfessional = useRefreshProfessional(professional.id);
  const write = useRescheduleAppointment();
  const keepsSlot = useControls().needsApproval && !appointment.isWithheld;
  const [slot, setSlot] = useState<Slot>();
  const isSlotUnavailable = hasErrorCode(write.error, 'slot_unavailable');
  const selectedSlot = isSlotUnavailable ? undefined : slot;

  if (detailQuery.isRetired) return <RetiredProfessional name={professional.name} />;

  const selectSlot = (newSlot: Slot) => {
    setSlot(newSlot);
    write.reset();
  };
  const requestSlot = ({ id: slotId }: Slot) =>
    write.mutate(
      { id: appointment.id, slotId },
      {
        onSuccess: (moved) => {
          haptics.play('success');
          showToast(
            t(
              moved.isWithheld
                ? 'booking.approval.rescheduleRequested'
                : 'booking.reschedule.requested',
              {
                when: formatSlotStart(moved),
                name: professional.name,
              },
            ),
          );
          navigation.popTo('MyAppointments', { period: 'upcoming' });
        },
      },
    );

  const footer = (
    <>
      {isSlotUnavailable ? (
        <Notice tone="warning" message={t('booking.reschedule.slotTaken')} />
      ) : (
        <ErrorNotice error={write.error} />
      )}
      <SlotBar
        slot={selectedSlot}
        caption={t('booking.reschedule.newSlot')}
        actionLabel={t('booking.reschedule.action')}
        isLoading={write.isPending}
        onPress={requestSlot}
      />
    </>
  );
  return (
    <Screen
      header={<BackHeader title={t('booking.reschedule.title')} />}
      footer={footer}
      onRefresh={refreshProfessional}
    >
      <Card>
        <Column gap="md">
          <AppointmentSummary
            start={appointment}
            name={professional.name}
            detail={t('booking.reschedule.currentSlot')}
          />
          <Text variant="caption" color="textSecondary">
            {t(keepsSlot ? 'booking.approval.rescheduleHint' : 'booking.reschedule.hint')}
          </Text>
        </Column>
      </Card>
      <InlineQueryView query={detailQuery} skeletonHeight={200}>
        {(detail) => (
          <SlotPicker
            professional={detail}
            initialDate={appointment.localDate}
            selectedSlotId={selectedSlot?.id}
            onSelectSlot={selectSlot}
          />
        )}
      </InlineQueryView>
    </Screen>
  );
}
