import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import type { AppointmentStatus } from '@/api/appointments';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme';

const STATUS_BADGES: Record<AppointmentStatus, { tone: Tone; icon: Icon }> = {
  awaiting_guardian: { tone: 'warning', icon: UsersIcon },
  pending: { tone: 'warning', icon: ClockIcon },
  confirmed: { tone: 'success', icon: CheckIcon },
  completed: { tone: 'accent', icon: ChecksIcon },
  no_show: { tone: 'neutral', icon: UserMinusIcon },
  declined: { tone: 'neutral', icon: XIcon },
  cancelled: { tone: 'neutral', icon: XIcon },
};

export function StatusBadge({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`booking.appointments.status.${status}`)} {...STATUS_BADGES[status]} />;
}
