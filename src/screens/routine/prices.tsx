import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

/** A cached price goes stale on the phone too. */
export function isStale(staleAt: string | null): boolean {
  return staleAt !== null && isPast(staleAt);
}

/** Marks a price that is more than 7 days old. */
export function StalePriceNote({ staleAt }: { staleAt: string | null }) {
  const { t } = useTranslation();
  if (!isStale(staleAt)) return null;
  return (
    <Text variant="caption" color="warning">
      {t('routine.shopping.stale')}
    </Text>
  );
}
