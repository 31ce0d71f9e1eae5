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
import { formatFee } from '@/formatting/practice';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { RetiredProfessional } from '../RetiredProfessional';
import { SlotPicker } from '../SlotPicker';
import { BookingForm } from './BookingForm';
import { BookingSuccess } from './BookingSuccess';
import { type BookingValues, useBookingForm } from './useBookingForm';

export function BookingScreen({ navigation, route }: RootScreenProps<'Booking'>) {
  const { professional } = route.params;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const detailQuery = useProfessional(professional.id);
  const booking = useBookAppointment();
  const form = useBookingForm();
  const [slot, setSlot] = useState(route.params.slot);
  const [isChangingSlot, setIsChangingSlot] = useState(false);
  const isSlotUnavailable = hasErrorCode(booking.error, 'slot_unavailable');

  if (booking.data) {
    return (
      <BookingSuccess
        bookedAppointment={booking.data}
        draft={{ ...form.getValues(), slotId: slot.id }}
        onViewAppointments={() => navigation.popTo('MyAppointments', { period: 'upcoming' })}
        onDone={() => navigation.popToTop()}
      />
    );
  }

  if (detailQuery.isRetired) return <RetiredProfessional name={professional.name} />;

  const selectSlot = (selectedSlot: Slot) => {
    setSlot(selectedSlot);
    setIsChangingSlot(false);
    booking.reset();
  };
  const submitBooking = ({ sharing, ...values }: BookingValues) =>
    booking.mutate(
      { ...values, ...sharing, slotId: slot.id },
      { onSuccess: () => haptics.play('success') },
    );
  const isPickingSlot = isChangingSlot || isSlotUnavailable;
  const details = [
    t('booking.slots.duration', { minutes: slot.minutes }),
    professional.addressArea,
    professional.feeCents !== null &&
      t('booking.form.fee', { fee: formatFee(professional.feeCents) }),
  ];

  return (
    <BookingForm
      form={form}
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
            detail={details.filter(Boolean).join(' · ')}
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
