import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';
import { Star, STAR_VALUES } from '../Stars';

const RATING_NAMES = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface StarInputProps {
  /** 0 until the user chooses. */
  value: number;
  error: string | undefined;
  onChange: (value: number) => void;
}

export function StarInput({ value, error, onChange }: StarInputProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const ratingName = RATING_NAMES[value - 1];
  return (
    <Column gap="xs" style={styles.input}>
      <Row role="radiogroup" aria-label={t('booking.review.starsLabel')}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('booking.detail.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => {
              haptics.play('selection');
              onChange(stars);
            }}
            style={styles.star}
          >
            <Star size={40} isFilled={stars <= value} />
          </Touchable>
        ))}
      </Row>
      <Text variant="smallStrong" color={ratingName ? 'text' : 'textSecondary'}>
        {t(ratingName ? `booking.review.starNames.${ratingName}` : 'booking.review.starsLabel')}
      </Text>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  star: { padding: spacing.xs + 2 },
});
