import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { useTranslation } from 'react-i18next';
import type { MinorAppointment } from '@/api/family';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { IconLine } from '@/components/routine/IconLine';
import { Column } from '@/components/ui/Stack';
import { formatArea, formatFee } from '@/formatting/practice';

/** With whom, when, where and at what price. */
export function MinorAppointmentSummary({ appointment }: { appointment: MinorAppointment }) {
  const { t } = useTranslation();
  const { professional, professionalName } = appointment;
  const detail = professional
    ? `${t(`booking.specialty.${professional.specialty}`)} · ${professional.registration}`
    : t('booking.appointments.professionalRetired');
  return (
    <>
      <AppointmentSummary start={appointment} name={professionalName} detail={detail} />
      {professional && (
        <Column gap="xs">
          <IconLine
            icon={MapPinIcon}
            text={[professional.streetAddress, formatArea(professional)]
              .filter(Boolean)
              .join(' · ')}
          />
          {professional.feeCents !== null && (
            <IconLine
              icon={MoneyIcon}
              text={t('booking.form.fee', { fee: formatFee(professional.feeCents) })}
            />
          )}
        </Column>
      )}
    </>
  );
}
