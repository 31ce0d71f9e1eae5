import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { formatPhone } from '@/formatting/phone';
import { showToast } from '@/store/toast';
import { AppointmentNote } from '../AppointmentNote';
import { ProfessionalAppointmentActions } from './ProfessionalAppointmentActions';
import { SharedAnalysisSheet } from './SharedAnalysisSheet';

export function ProfessionalAppointmentCard({
  appointment,
}: {
  appointment: ProfessionalAppointment;
}) {
  const { t } = useTranslation();
  const [isAnalysisOpen, setIsAnalysisOpen] = useState(false);
  const callPatient = () =>
    Linking.openURL(`tel:${appointment.patientPhone}`).catch(() =>
      showToast(t('booking.professionalArea.appointment.callFailed')),
    );

  return (
    <Card role="group" aria-label={appointment.patientName}>
      <Column gap="md">
        <AppointmentSummary
          start={appointment}
          name={appointment.patientName}
          detail={formatPhone(appointment.patientPhone)}
          status={appointment.status}
          trailing={
            <IconButton
              icon={PhoneIcon}
              accessibilityLabel={t('booking.professionalArea.appointment.call', {
                name: appointment.patientName,
              })}
              onPress={callPatient}
            />
          }
        />
        <AppointmentNote note={appointment.note} />
        {appointment.shareAnalysis && (
          <>
            <Notice
              icon={ScanSmileyIcon}
              message={t('booking.professionalArea.appointment.viewAnalysis')}
              onPress={() => setIsAnalysisOpen(true)}
            />
            <SharedAnalysisSheet
              appointmentId={appointment.id}
              isOpen={isAnalysisOpen}
              onClose={() => setIsAnalysisOpen(false)}
            />
          </>
        )}
        <ProfessionalAppointmentActions appointment={appointment} />
      </Column>
    </Card>
  );
}
