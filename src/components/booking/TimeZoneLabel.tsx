import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatForeignOffset, type LocalStart } from '@/formatting/slots';

/** Says that `start` is on the professional's clock. Renders nothing when the device's agrees. */
export function TimeZoneLabel({ start }: { start: LocalStart }) {
  const { t } = useTranslation();
  const offset = formatForeignOffset(start);
  if (!offset) return null;
  return (
    <Text variant="caption" color="warning">
      {t('booking.slots.timeZone', { offset })}
    </Text>
  );
}
