import { useTranslation } from 'react-i18next';
import { type Appointment, useChangeAppointmentStatus } from '@/api/appointments';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { formatSlotStart } from '@/formatting/slots';

interface CancelActionProps {
  appointment: Appointment;
  otherPartyName: string;
}

export function CancelAction({ appointment, otherPartyName }: CancelActionProps) {
  const { t } = useTranslation();
  const changeStatus = useChangeAppointmentStatus(appointment);
  const when = formatSlotStart(appointment);
  const texts = appointment.isWithheld ? 'booking.approval' : 'booking.appointments';
  return (
    <ConfirmedAction
      title={t('booking.appointments.cancelTitle')}
      message={t(`${texts}.cancelMessage`, { when, name: otherPartyName })}
      confirmLabel={t('booking.appointments.cancelConfirm')}
      successMessage={t(`${texts}.cancelled`, { name: otherPartyName })}
      runAction={() => changeStatus.mutateAsync('cancelled')}
    >
      {(openConfirmation) => (
        <CardAction
          variant="secondary"
          label={t('booking.appointments.cancel')}
          onPress={openConfirmation}
        />
      )}
    </ConfirmedAction>
  );
}
