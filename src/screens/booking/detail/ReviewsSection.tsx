import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '@/api/pagedQuery';
import type { ProfessionalDetail, Review } from '@/api/professionals';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { spacing } from '@/theme';
import { Stars } from '../Stars';
import { RatingDistribution } from './RatingDistribution';

function ReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.heading}>
        <Stars count={review.stars} />
        <Text variant="caption" color="textSecondary">
          {formatDate(`${review.month}-01`, 'monthYear')}
        </Text>
      </Row>
      {review.text !== '' && <Text variant="small">{review.text}</Text>}
      <Row>
        <Badge tone="success" icon={SealCheckIcon} label={t('booking.detail.verified')} />
      </Row>
    </Card>
  );
}

interface ReviewsSectionProps {
  professional: ProfessionalDetail;
  query: PagedQuery<Review>;
}

export function ReviewsSection({ professional, query }: ReviewsSectionProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={t('booking.detail.reviews')} />
      {professional.ratingCount === 0 ? (
        <Notice tone="neutral" icon={ChatCircleIcon} message={t('booking.detail.noReviews')} />
      ) : (
        <>
          <RatingDistribution professional={professional} />
          <InlineQueryView query={query} skeletonHeight={128}>
            {(reviews) => reviews.map((review) => <ReviewCard key={review.id} review={review} />)}
          </InlineQueryView>
          <ShowMoreButton query={query} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  card: { gap: spacing.sm },
  heading: { justifyContent: 'space-between' },
});
