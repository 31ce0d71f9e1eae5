import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { useTranslation } from 'react-i18next';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { ListRow } from '@/components/ui/List';
import { PhoneRow } from '../PhoneRow';

/** Whom the professional can call: the patient, or a minor's guardian. */
export function PatientContact({ appointment }: { appointment: ProfessionalAppointment }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.appointment' });
  const { patientName, patientPhone, isPhoneVerified, minor } = appointment;
  if (patientPhone === null) {
    return <ListRow icon={PhoneSlashIcon} title={t(minor ? 'noGuardian' : 'noPhone')} />;
  }
  const action = minor?.guardianName
    ? t('callGuardian', { name: minor.guardianName })
    : t('call', { name: patientName });
  const description = isPhoneVerified ? action : `${action}\n${t('unverifiedPhone')}`;
  return <PhoneRow phone={patientPhone} description={description} />;
}
