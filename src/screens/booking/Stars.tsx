import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Stack';
import { colors } from '@/theme';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <StarIcon
      size={size}
      weight={isFilled ? 'fill' : 'regular'}
      color={isFilled ? colors.star : colors.outline}
    />
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('booking.detail.stars', { count })}>
      {STAR_VALUES.map((value) => (
        <Star key={value} size={16} isFilled={value <= count} />
      ))}
    </Row>
  );
}
