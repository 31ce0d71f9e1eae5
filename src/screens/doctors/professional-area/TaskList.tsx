import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { useTranslation } from 'react-i18next';
import type { PendingReview, Visit } from '@/api/listing';
import type { PagedQuery } from '@/api/pagedQuery';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/Headers';
import { InlineQueryView } from '@/components/InlineQueryView';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ShowMoreButton } from '../ShowMoreButton';
import { PendingReviewCard } from './PendingReviewCard';
import { VisitCard } from './VisitCard';

function VisitSection({ title, visits }: { title: string; visits: Visit[] }) {
  if (visits.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={title} />
      {visits.map((visit) => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
    </Column>
  );
}

function ReviewSection({ reviews }: { reviews: PendingReview[] }) {
  const { t } = useTranslation();
  if (reviews.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('doctors.area.tasks.reviews')} />
      <Text variant="small" color="textSecondary">
        {t('doctors.area.tasks.reviewsHint')}
      </Text>
      {reviews.map((review) => (
        <PendingReviewCard key={review.id} review={review} />
      ))}
    </Column>
  );
}

interface TaskListProps {
  visitsQuery: PagedQuery<Visit>;
  reviewsQuery: PagedQuery<PendingReview>;
  onAddSlots: () => void;
}

/** Everything that awaits the professional's answer. */
export function TaskList({ visitsQuery, reviewsQuery, onAddSlots }: TaskListProps) {
  const { t } = useTranslation();
  if (visitsQuery.data?.length === 0 && reviewsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon={ChecksIcon}
        tone="success"
        title={t('doctors.area.tasks.emptyTitle')}
        message={t('doctors.area.tasks.emptyMessage')}
      >
        <Button label={t('doctors.area.slots.title')} onPress={onAddSlots} />
      </EmptyState>
    );
  }
  return (
    <>
      <InlineQueryView query={visitsQuery} skeletonHeight={200}>
        {(visits) => (
          <>
            <VisitSection
              title={t('doctors.area.tasks.requests')}
              visits={visits.filter(({ status }) => status === 'pending')}
            />
            <VisitSection
              title={t('doctors.area.tasks.started')}
              visits={visits.filter(({ status }) => status === 'confirmed')}
            />
          </>
        )}
      </InlineQueryView>
      <ShowMoreButton query={visitsQuery} />
      <InlineQueryView query={reviewsQuery} skeletonHeight={200}>
        {(reviews) => <ReviewSection reviews={reviews} />}
      </InlineQueryView>
      <ShowMoreButton query={reviewsQuery} />
    </>
  );
}
