import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfessionalDetail } from '@/api/professionals';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/theme';
import { Star } from '../Stars';

export function RatingDistribution({ professional }: { professional: ProfessionalDetail }) {
  const { t } = useTranslation();
  const { ratingDistribution, ratingCount } = professional;
  const summary = ratingDistribution
    .map(({ stars, count }) => `${t('booking.detail.stars', { count: stars })}: ${count}`)
    .join('. ');
  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      {ratingDistribution.map(({ stars, count }) => (
        <Row key={stars} gap="xs">
          <Text variant="captionStrong" style={styles.stars}>
            {stars}
          </Text>
          <Star size={12} isFilled />
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
          </View>
          <Text variant="caption" color="textSecondary" style={styles.count}>
            {count}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  stars: { fontVariant: ['tabular-nums'] },
  track: {
    flex: 1,
    height: 6,
    marginLeft: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.recessed,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.star },
  count: { minWidth: 26, textAlign: 'right' },
});
