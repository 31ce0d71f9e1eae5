import { useTranslation } from 'react-i18next';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { Text } from '@/components/ui/Text';
import { formatSlotStart } from '@/formatting/slots';

/** The start that a pending appointment had before the patient moved it. */
export function RescheduleNote({
  appointment: { status, previousStart },
}: {
  appointment: ProfessionalAppointment;
}) {
  const { t } = useTranslation();
  if (status !== 'pending' || !previousStart) return null;
  return (
    <Text variant="captionStrong" color="warning">
      {t('booking.professionalArea.appointment.rescheduled', {
        when: formatSlotStart(previousStart),
      })}
    </Text>
  );
}
