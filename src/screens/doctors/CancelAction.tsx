import { useTranslation } from 'react-i18next';
import { type Appointment, useChangeAppointmentStatus } from '@/api/appointments';
import { formatSlotStart } from '@/formatting/slots';
import { CardAction } from './CardAction';
import { ConfirmedAction } from './ConfirmedAction';

interface CancelActionProps {
  appointment: Appointment;
  otherPartyName: string;
}

export function CancelAction({ appointment, otherPartyName }: CancelActionProps) {
  const { t } = useTranslation();
  const changeStatus = useChangeAppointmentStatus(appointment.id);
  const when = formatSlotStart(appointment);
  return (
    <ConfirmedAction
      title={t('doctors.appointments.cancelTitle')}
      message={t('doctors.appointments.cancelMessage', { when, name: otherPartyName })}
      confirmLabel={t('doctors.appointments.cancelConfirm')}
      successMessage={t('doctors.appointments.cancelled')}
      runAction={() => changeStatus.mutateAsync('cancelled')}
    >
      {(ask) => (
        <CardAction variant="secondary" label={t('doctors.appointments.cancel')} onPress={ask} />
      )}
    </ConfirmedAction>
  );
}
