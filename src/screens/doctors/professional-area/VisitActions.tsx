import { useTranslation } from 'react-i18next';
import { useChangeAppointmentStatus } from '@/api/appointments';
import type { Visit } from '@/api/listing';
import { Row } from '@/components/Stack';
import { formatSlotStart } from '@/formatting/slots';
import { CancelAction } from '../CancelAction';
import { CardAction } from '../CardAction';
import { ConfirmedAction } from '../ConfirmedAction';
import { useActionToast } from '../useActionToast';

/** The transitions that the professional can make from the visit's status. */
export function VisitActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables } = useChangeAppointmentStatus(visit.id);

  const renderAdvance = (status: 'confirmed' | 'completed', label: string) => (
    <CardAction
      label={label}
      isLoading={isPending && variables === status}
      onPress={() => reportOutcome(mutateAsync(status), t(`doctors.area.visit.${status}`))}
    />
  );

  if (visit.status === 'pending') {
    const names = { when: formatSlotStart(visit), name: visit.patientName };
    return (
      <Row isWrapping gap="sm">
        <ConfirmedAction
          title={t('doctors.area.visit.declineTitle')}
          message={t('doctors.appointments.cancelMessage', names)}
          confirmLabel={t('doctors.area.visit.declineConfirm')}
          successMessage={t('doctors.area.visit.declined')}
          runAction={() => mutateAsync('declined')}
        >
          {(ask) => (
            <CardAction variant="secondary" label={t('doctors.area.visit.decline')} onPress={ask} />
          )}
        </ConfirmedAction>
        {renderAdvance('confirmed', t('doctors.area.visit.confirm'))}
      </Row>
    );
  }
  if (visit.status !== 'confirmed') return null;
  return (
    <Row isWrapping gap="sm">
      <CancelAction appointment={visit} otherPartyName={visit.patientName} />
      {visit.hasStarted && renderAdvance('completed', t('doctors.area.visit.complete'))}
    </Row>
  );
}
