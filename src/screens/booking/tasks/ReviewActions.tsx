import { useTranslation } from 'react-i18next';
import { type PendingReview, useDecideReview } from '@/api/professionalArea';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Stack';
import { useActionToast } from '@/hooks/useActionToast';

export type ReviewOutcome = 'published' | 'rejected';

interface ReviewActionsProps {
  review: PendingReview;
  /** Called as an action starts. */
  onAction: (result: Promise<unknown>, outcome: ReviewOutcome) => void;
}

export function ReviewActions({ review, onAction }: ReviewActionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.outcomes' });
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending, variables: isPublishing } = useDecideReview(review.id);
  const names = { name: review.patientName };
  const decideReview = (outcome: ReviewOutcome) => {
    const result = mutateAsync(outcome === 'published');
    onAction(result, outcome);
    return result;
  };

  return (
    <Row isWrapping gap="sm">
      <ConfirmedAction
        title={t('rejected.question')}
        message={t('rejected.warning', names)}
        confirmLabel={t('rejected.confirm')}
        successMessage={t('rejected.done', names)}
        runAction={() => decideReview('rejected')}
      >
        {(openConfirmation) => (
          <CardAction variant="secondary" label={t('rejected.action')} onPress={openConfirmation} />
        )}
      </ConfirmedAction>
      <CardAction
        label={t('published.action')}
        isLoading={isPending && isPublishing}
        onPress={() => reportOutcome(decideReview('published'), t('published.done', names))}
      />
    </Row>
  );
}
