import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { useBookAppointment } from '@/api/appointments';
import { hasErrorCode } from '@/api/errors';
import { type Slot, useProfessional } from '@/api/professionals';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { SlotPicker } from '../SlotPicker';
import { BookingForm, type BookingValues } from './BookingForm';
import { BookingSuccess } from './BookingSuccess';

export function BookingScreen({ navigation, route }: RootScreenProps<'Booking'>) {
  const { professional } = route.params;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const detailQuery = useProfessional(professional.id);
  const booking = useBookAppointment();
  const [slot, setSlot] = useState(route.params.slot);
  const [isChangingSlot, setIsChangingSlot] = useState(false);
  const isSlotUnavailable = hasErrorCode(booking.error, 'slot_unavailable');

  if (booking.data) {
    return (
      <BookingSuccess
        appointment={booking.data}
        onViewAppointments={() => navigation.popTo('MyAppointments')}
        onDone={() => navigation.popToTop()}
      />
    );
  }

  const selectSlot = (selectedSlot: Slot) => {
    setSlot(selectedSlot);
    setIsChangingSlot(false);
    booking.reset();
  };
  const submitBooking = (values: BookingValues) =>
    booking.mutate({ ...values, slotId: slot.id }, { onSuccess: () => haptics.play('success') });
  const isPickingSlot = isChangingSlot || isSlotUnavailable;
  const duration = t('booking.slots.duration', { minutes: slot.minutes });

  return (
    <BookingForm
      hasSlot={!isPickingSlot}
      isSubmitting={booking.isPending}
      error={booking.error}
      onSubmit={submitBooking}
    >
      {isPickingSlot ? (
        <InlineQueryView query={detailQuery} skeletonHeight={200}>
          {(detail) => (
            <SlotPicker
              professional={detail}
              initialDate={slot.localDate}
              selectedSlotId={isSlotUnavailable ? undefined : slot.id}
              onSelectSlot={selectSlot}
            />
          )}
        </InlineQueryView>
      ) : (
        <Card>
          <AppointmentSummary
            start={slot}
            name={professional.name}
            detail={`${duration} · ${professional.addressArea}`}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('booking.form.changeSlot')}
            isDisabled={booking.isPending}
            onPress={() => setIsChangingSlot(true)}
            style={styles.changeButton}
          />
        </Card>
      )}
    </BookingForm>
  );
}

const styles = StyleSheet.create({ changeButton: { marginTop: spacing.md } });
