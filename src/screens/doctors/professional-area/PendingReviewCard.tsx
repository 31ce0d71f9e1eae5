import { useTranslation } from 'react-i18next';
import { type PendingReview, useDecideReview } from '@/api/listing';
import { AppointmentSummary } from '@/components/AppointmentSummary';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CardAction } from '../CardAction';
import { ConfirmedAction } from '../ConfirmedAction';
import { useActionToast } from '../useActionToast';

export function PendingReviewCard({ review }: { review: PendingReview }) {
  const { t } = useTranslation();
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables: isConfirming } = useDecideReview(review.id);
  return (
    <Card role="group" aria-label={review.patientName}>
      <Column gap="md">
        <AppointmentSummary start={review} name={review.patientName} />
        <Text variant="smallStrong">{t('doctors.area.review.question')}</Text>
        <Row isWrapping gap="sm">
          <ConfirmedAction
            title={t('doctors.area.review.rejectTitle')}
            message={t('doctors.area.review.rejectMessage', { name: review.patientName })}
            confirmLabel={t('doctors.area.review.rejectConfirm')}
            successMessage={t('doctors.area.review.rejected')}
            runAction={() => mutateAsync(false)}
          >
            {(ask) => (
              <CardAction
                variant="secondary"
                label={t('doctors.area.review.reject')}
                onPress={ask}
              />
            )}
          </ConfirmedAction>
          <CardAction
            label={t('doctors.area.review.confirm')}
            isLoading={isPending && isConfirming}
            onPress={() => reportOutcome(mutateAsync(true), t('doctors.area.review.confirmed'))}
          />
        </Row>
      </Column>
    </Card>
  );
}
