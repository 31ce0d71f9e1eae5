import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/appointments';
import { AppointmentSummary } from '@/components/AppointmentSummary';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface RequestSentProps {
  appointment: Appointment;
  onViewAppointments: () => void;
  onDone: () => void;
}

export function RequestSent({ appointment, onViewAppointments, onDone }: RequestSentProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('doctors.appointments.title')} onPress={onViewAppointments} />
      <Button variant="link" label={t('doctors.booking.done')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={PaperPlaneTiltIcon}
        title={t('doctors.booking.pendingTitle')}
        message={t('doctors.booking.pendingMessage')}
      >
        <Card>
          <AppointmentSummary
            start={appointment}
            name={appointment.professionalName}
            status={appointment.status}
          />
        </Card>
      </EmptyState>
    </Screen>
  );
}
