import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { useProfessionalAppointment, useRefreshProfessionalArea } from '@/api/professionalArea';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { AppointmentNote } from '../AppointmentNote';
import { SharedAnalysisSection } from '../shared-analysis/SharedAnalysisSection';
import { MinorBadge } from './MinorBadge';
import { PatientContact } from './PatientContact';
import { ProfessionalAppointmentActions } from './ProfessionalAppointmentActions';
import { RescheduleNote } from './RescheduleNote';

export function ProfessionalAppointmentScreen({
  navigation,
  route,
}: RootScreenProps<'ProfessionalAppointment'>) {
  const { t } = useTranslation();
  const query = useProfessionalAppointment(route.params.appointment.id);
  const refreshArea = useRefreshProfessionalArea();
  const appointment = query.data ?? route.params.appointment;
  const { id, status, hasStarted, startsAt, minutes, patientName } = appointment;
  const header = <BackHeader title={t('booking.professionalArea.appointment.title')} />;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          subject="calendar"
          title={t('booking.professionalArea.appointment.goneTitle')}
          message={t('booking.professionalArea.appointment.goneMessage')}
        >
          <Button label={t('booking.form.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  // A new status puts other buttons in the same position.
  const footer = (status === 'pending' || status === 'confirmed') && (
    <ShiftGuard isInitiallyGuarding itemKeys={[status, startsAt, String(hasStarted)]}>
      <ProfessionalAppointmentActions appointment={appointment} />
    </ShiftGuard>
  );
  return (
    <Screen header={header} footer={footer} onRefresh={refreshArea}>
      <OfflineBanner />
      <Card style={styles.cardWithRow}>
        <Column gap="md">
          <AppointmentSummary
            start={appointment}
            name={patientName}
            detail={t('booking.slots.duration', { minutes })}
            status={status}
          />
          <MinorBadge appointment={appointment} />
          <RescheduleNote appointment={appointment} />
          <AppointmentNote note={appointment.note} />
        </Column>
        <PatientContact appointment={appointment} />
      </Card>
      {appointment.shareAnalysis ? (
        <SharedAnalysisSection appointmentId={id} />
      ) : (
        <Text variant="small" color="textSecondary" isCentered>
          {t('booking.professionalArea.analysis.notShared')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cardWithRow: { paddingBottom: spacing.xs } });
