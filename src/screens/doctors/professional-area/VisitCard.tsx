import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Visit } from '@/api/listing';
import { AppointmentSummary } from '@/components/AppointmentSummary';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { formatPhone } from '@/formatting/phone';
import { showToast } from '@/store/toast';
import { AppointmentNote } from '../AppointmentNote';
import { SharedAnalysisSheet } from './SharedAnalysisSheet';
import { VisitActions } from './VisitActions';

export function VisitCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const [isAnalysisOpen, setIsAnalysisOpen] = useState(false);
  const callPatient = () =>
    Linking.openURL(`tel:${visit.patientPhone}`).catch(() =>
      showToast(t('doctors.area.visit.callFailed')),
    );

  return (
    <Card role="group" aria-label={visit.patientName}>
      <Column gap="md">
        <AppointmentSummary
          start={visit}
          name={visit.patientName}
          detail={formatPhone(visit.patientPhone)}
          status={visit.status}
          trailing={
            <IconButton
              icon={PhoneIcon}
              accessibilityLabel={t('doctors.area.visit.call', { name: visit.patientName })}
              onPress={callPatient}
            />
          }
        />
        <AppointmentNote note={visit.note} />
        {visit.shareAnalysis && (
          <>
            <Notice
              icon={ScanSmileyIcon}
              message={t('doctors.area.visit.viewAnalysis')}
              onPress={() => setIsAnalysisOpen(true)}
            />
            <SharedAnalysisSheet
              visitId={visit.id}
              isOpen={isAnalysisOpen}
              onClose={() => setIsAnalysisOpen(false)}
            />
          </>
        )}
        <VisitActions visit={visit} />
      </Column>
    </Card>
  );
}
