import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { useNextAppointment } from '@/api/appointments';
import { colors } from '@/theme';
import { AppointmentSummary } from './AppointmentSummary';
import { Card } from './Card';
import { SectionHeader } from './Headers';
import { Column } from './Stack';

/** Renders nothing without an upcoming appointment. */
export function NextAppointmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointment = useNextAppointment();
  if (!appointment) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('doctors.appointments.next')} />
      <Card onPress={() => navigation.navigate('MyAppointments')}>
        <AppointmentSummary
          start={appointment}
          name={appointment.professionalName}
          detail={appointment.professional?.addressArea}
          status={appointment.status}
          trailing={<CaretRightIcon size={16} color={colors.outline} />}
        />
      </Card>
    </Column>
  );
}
