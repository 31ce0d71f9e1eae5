import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Appointment } from '@/api/appointments';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { spacing } from '@/theme';
import { AppointmentNote } from '../AppointmentNote';
import { ApprovalNote } from '../ApprovalNote';
import { SharingRow } from '../SharingRow';
import { type BookingDraft, useDraftChanges } from './useDraftChanges';

const PENDING_TEXTS = {
  title: 'booking.form.pendingTitle',
  message: 'booking.form.pendingMessage',
} as const;
const AWAITING_TEXTS = {
  title: 'booking.approval.sentTitle',
  message: 'booking.approval.sentMessage',
} as const;

interface BookingSuccessProps {
  bookedAppointment: Appointment;
  /** What the form held when the response arrived. */
  draft: BookingDraft;
  onViewAppointments: () => void;
  onDone: () => void;
}

export function BookingSuccess({
  bookedAppointment,
  draft,
  onViewAppointments,
  onDone,
}: BookingSuccessProps) {
  const { t } = useTranslation();
  const { appointment, isDraftUnsaved, ...changes } = useDraftChanges(bookedAppointment, draft);
  const texts = appointment.isWithheld ? AWAITING_TEXTS : PENDING_TEXTS;
  const footer = (
    <ShiftGuard gap="sm" isInitiallyGuarding itemKeys={[String(isDraftUnsaved)]}>
      <ErrorNotice error={changes.error} />
      {isDraftUnsaved ? (
        <Button
          label={t('booking.form.applyChanges')}
          isLoading={changes.isApplying}
          onPress={changes.applyDraft}
        />
      ) : (
        <Button label={t('booking.appointments.title')} onPress={onViewAppointments} />
      )}
      <Button variant="link" label={t('booking.form.done')} onPress={onDone} />
    </ShiftGuard>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        isCompact
        subject="requestSent"
        title={t(texts.title)}
        message={t(isDraftUnsaved ? 'booking.form.firstRequestStands' : texts.message)}
      >
        <Card style={styles.card}>
          <AppointmentSummary
            start={appointment}
            name={appointment.professionalName}
            status={appointment.status}
          />
          <ApprovalNote appointment={appointment} />
          <AppointmentNote note={appointment.note} />
          <SharingRow appointment={appointment} onChange={changes.setAppointment} />
        </Card>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
