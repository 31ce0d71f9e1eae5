import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatForeignOffset, type LocalStart } from '@/formatting/slots';

/** Shows the professional's UTC offset. Renders nothing when it equals the device's. */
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
