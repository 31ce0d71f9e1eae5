import { useTranslation } from 'react-i18next';
import { useChangeAppointmentStatus } from '@/api/appointments';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Stack';
import { formatSlotStart } from '@/formatting/slots';
import { useActionToast } from '@/hooks/useActionToast';
import { CancelAction } from '../CancelAction';

export type AppointmentOutcome = 'confirmed' | 'declined' | 'completed' | 'no_show';

/** The two answers to a request, and to an appointment that has started. */
const OUTCOMES = {
  pending: { positive: 'confirmed', negative: 'declined' },
  started: { positive: 'completed', negative: 'no_show' },
} as const;

interface ProfessionalAppointmentActionsProps {
  appointment: ProfessionalAppointment;
  /** Called as an action starts. */
  onAction?: (result: Promise<unknown>, outcome: AppointmentOutcome) => void;
}

/** The transitions that the professional can make from the appointment's status. */
export function ProfessionalAppointmentActions({
  appointment,
  onAction,
}: ProfessionalAppointmentActionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.outcomes' });
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables } = useChangeAppointmentStatus(appointment);
  const { status, hasStarted, patientName } = appointment;
  if (status !== 'pending' && status !== 'confirmed') return null;
  if (status === 'confirmed' && !hasStarted) {
    return <CancelAction appointment={appointment} otherPartyName={patientName} />;
  }

  const { positive, negative } = OUTCOMES[status === 'pending' ? 'pending' : 'started'];
  const names = { when: formatSlotStart(appointment), name: patientName };
  const changeStatus = (outcome: AppointmentOutcome) => {
    const result = mutateAsync(outcome);
    onAction?.(result, outcome);
    return result;
  };

  return (
    <Row isWrapping gap="sm">
      <ConfirmedAction
        title={t(`${negative}.question`)}
        message={t(`${negative}.warning`, names)}
        confirmLabel={t(`${negative}.confirm`)}
        successMessage={t(`${negative}.done`, names)}
        runAction={() => changeStatus(negative)}
      >
        {(openConfirmation) => (
          <CardAction
            variant="secondary"
            label={t(`${negative}.action`)}
            onPress={openConfirmation}
          />
        )}
      </ConfirmedAction>
      <CardAction
        label={t(`${positive}.action`)}
        isLoading={isPending && variables === positive}
        onPress={() => reportOutcome(changeStatus(positive), t(`${positive}.done`, names))}
      />
    </Row>
  );
}
