import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';

interface PriceDropBadgeProps {
  priceDrop: Schemas['PriceDrop'];
  priceCents: number;
}

export function PriceDropBadge({ priceDrop, priceCents }: PriceDropBadgeProps) {
  const { t } = useTranslation();
  const percent = Math.round((1 - priceCents / priceDrop.previousPriceCents) * 100);
  return <Badge tone="accent" icon={TrendDownIcon} label={t('products.priceDrop', { percent })} />;
}
