import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import type { ProfessionalAppointment } from '@/api/professionalArea';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';

/** Renders nothing for an adult patient. */
export function MinorBadge({ appointment: { minor } }: { appointment: ProfessionalAppointment }) {
  const { t } = useTranslation();
  if (!minor) return null;
  const label = t('booking.professionalArea.appointment.minor', { age: minor.age });
  return (
    <Row>
      <Badge tone="accent" icon={UsersIcon} label={label} />
    </Row>
  );
}
