import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/appointments';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface BookingSuccessProps {
  appointment: Appointment;
  onViewAppointments: () => void;
  onDone: () => void;
}

export function BookingSuccess({ appointment, onViewAppointments, onDone }: BookingSuccessProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('booking.appointments.title')} onPress={onViewAppointments} />
      <Button variant="link" label={t('booking.form.done')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={PaperPlaneTiltIcon}
        title={t('booking.form.pendingTitle')}
        message={t('booking.form.pendingMessage')}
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
