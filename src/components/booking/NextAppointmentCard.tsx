import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { useNextAppointment } from '@/api/appointments';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Stack';
import { colors } from '@/theme';
import { AppointmentSummary } from './AppointmentSummary';

/** Renders nothing without an upcoming appointment. */
export function NextAppointmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointment = useNextAppointment();
  if (!appointment) return null;
  const { professional, status } = appointment;
  const streetAddress = status === 'confirmed' && professional?.streetAddress;
  return (
    <Column gap="md">
      <SectionHeader title={t('booking.appointments.next')} />
      <Card onPress={() => navigation.navigate('MyAppointments')}>
        <AppointmentSummary
          start={appointment}
          name={appointment.professionalName}
          detail={[streetAddress, professional?.addressArea].filter(Boolean).join(' · ')}
          status={appointment.status}
          trailing={<CaretRightIcon size={16} color={colors.outline} />}
        />
      </Card>
    </Column>
  );
}
