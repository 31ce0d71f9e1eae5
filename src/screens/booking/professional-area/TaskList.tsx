import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/api/pagedQuery';
import type { PendingReview, ProfessionalAppointment } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PendingReviewCard } from './PendingReviewCard';
import { ProfessionalAppointmentCard } from './ProfessionalAppointmentCard';

function AppointmentSection({
  title,
  appointments,
}: {
  title: string;
  appointments: ProfessionalAppointment[];
}) {
  if (appointments.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={title} />
      {appointments.map((appointment) => (
        <ProfessionalAppointmentCard key={appointment.id} appointment={appointment} />
      ))}
    </Column>
  );
}

function ReviewSection({ reviews }: { reviews: PendingReview[] }) {
  const { t } = useTranslation();
  if (reviews.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('booking.professionalArea.tasks.reviews')} />
      <Text variant="small" color="textSecondary">
        {t('booking.professionalArea.tasks.reviewsHint')}
      </Text>
      {reviews.map((review) => (
        <PendingReviewCard key={review.id} review={review} />
      ))}
    </Column>
  );
}

interface TaskListProps {
  appointmentsQuery: PagedQuery<ProfessionalAppointment>;
  reviewsQuery: PagedQuery<PendingReview>;
  onAddSlots: () => void;
}

/** The appointments and reviews that need an action from the professional. */
export function TaskList({ appointmentsQuery, reviewsQuery, onAddSlots }: TaskListProps) {
  const { t } = useTranslation();
  if (appointmentsQuery.data?.length === 0 && reviewsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon={ChecksIcon}
        tone="success"
        title={t('booking.professionalArea.tasks.emptyTitle')}
        message={t('booking.professionalArea.tasks.emptyMessage')}
      >
        <Button label={t('booking.professionalArea.slots.title')} onPress={onAddSlots} />
      </EmptyState>
    );
  }
  return (
    <>
      <InlineQueryView query={appointmentsQuery} skeletonHeight={200}>
        {(appointments) => (
          <>
            <AppointmentSection
              title={t('booking.professionalArea.tasks.pending')}
              appointments={appointments.filter(({ status }) => status === 'pending')}
            />
            <AppointmentSection
              title={t('booking.professionalArea.tasks.started')}
              appointments={appointments.filter(({ status }) => status === 'confirmed')}
            />
          </>
        )}
      </InlineQueryView>
      <ShowMoreButton query={appointmentsQuery} />
      <InlineQueryView query={reviewsQuery} skeletonHeight={200}>
        {(reviews) => <ReviewSection reviews={reviews} />}
      </InlineQueryView>
      <ShowMoreButton query={reviewsQuery} />
    </>
  );
}
