import { useTranslation } from 'react-i18next';
import { type PendingReview, useDecideReview } from '@/api/professionalArea';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { Card } from '@/components/ui/Card';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionToast } from '@/hooks/useActionToast';

export function PendingReviewCard({ review }: { review: PendingReview }) {
  const { t } = useTranslation();
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables: isConfirming } = useDecideReview(review.id);
  return (
    <Card role="group" aria-label={review.patientName}>
      <Column gap="md">
        <AppointmentSummary start={review} name={review.patientName} />
        <Text variant="smallStrong">{t('booking.professionalArea.review.question')}</Text>
        <Row isWrapping gap="sm">
          <ConfirmedAction
            title={t('booking.professionalArea.review.rejectTitle')}
            message={t('booking.professionalArea.review.rejectMessage', {
              name: review.patientName,
            })}
            confirmLabel={t('booking.professionalArea.review.rejectConfirm')}
            successMessage={t('booking.professionalArea.review.rejected')}
            runAction={() => mutateAsync(false)}
          >
            {(openConfirmation) => (
              <CardAction
                variant="secondary"
                label={t('booking.professionalArea.review.reject')}
                onPress={openConfirmation}
              />
            )}
          </ConfirmedAction>
          <CardAction
            label={t('booking.professionalArea.review.confirm')}
            isLoading={isPending && isConfirming}
            onPress={() =>
              reportOutcome(mutateAsync(true), t('booking.professionalArea.review.confirmed'))
            }
          />
        </Row>
      </Column>
    </Card>
  );
}
