import { useTranslation } from 'react-i18next';
import { formatForeignOffset, type LocalStart } from '@/formatting/slots';
import { Text } from './Text';

/** Says that `start` is on the professional's clock. Renders nothing when the device's agrees. */
export function TimeZoneLabel({ start }: { start: LocalStart }) {
  const { t } = useTranslation();
  const offset = formatForeignOffset(start);
  if (!offset) return null;
  return (
    <Text variant="caption" color="warning">
      {t('doctors.slots.timeZone', { offset })}
    </Text>
  );
}
