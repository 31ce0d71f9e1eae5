import { useTranslation } from 'react-i18next';
import { useChangeAppointmentStatus } from '@/api/appointments';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Stack';
import { formatSlotStart } from '@/formatting/slots';
import { useActionToast } from '@/hooks/useActionToast';
import { CancelAction } from '../CancelAction';

/** The transitions that the professional can make from the appointment's status. */
export function ProfessionalAppointmentActions({
  appointment,
}: {
  appointment: ProfessionalAppointment;
}) {
  const { t } = useTranslation();
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables } = useChangeAppointmentStatus(appointment.id);

  const renderTransition = (status: 'confirmed' | 'completed', label: string) => (
    <CardAction
      label={label}
      isLoading={isPending && variables === status}
      onPress={() =>
        reportOutcome(mutateAsync(status), t(`booking.professionalArea.appointment.${status}`))
      }
    />
  );

  if (appointment.status === 'pending') {
    const names = { when: formatSlotStart(appointment), name: appointment.patientName };
    return (
      <Row isWrapping gap="sm">
        <ConfirmedAction
          title={t('booking.professionalArea.appointment.declineTitle')}
          message={t('booking.appointments.cancelMessage', names)}
          confirmLabel={t('booking.professionalArea.appointment.declineConfirm')}
          successMessage={t('booking.professionalArea.appointment.declined')}
          runAction={() => mutateAsync('declined')}
        >
          {(openConfirmation) => (
            <CardAction
              variant="secondary"
              label={t('booking.professionalArea.appointment.decline')}
              onPress={openConfirmation}
            />
          )}
        </ConfirmedAction>
        {renderTransition('confirmed', t('booking.professionalArea.appointment.confirm'))}
      </Row>
    );
  }
  if (appointment.status !== 'confirmed') return null;
  return (
    <Row isWrapping gap="sm">
      <CancelAction appointment={appointment} otherPartyName={appointment.patientName} />
      {appointment.hasStarted &&
        renderTransition('completed', t('booking.professionalArea.appointment.complete'))}
    </Row>
  );
}
