import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReview } from '@/api/appointments';
import { formatDate } from '@/formatting/dates';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { ReviewForm } from './ReviewForm';

export function WriteReviewScreen({ navigation, route }: RootScreenProps<'WriteReview'>) {
  const { id, professionalName, localDate } = route.params.appointment;
  const { t } = useTranslation();
  const { mutate, status, error } = useCreateReview();

  // An effect, so that `DiscardGuard` is disabled before `goBack` runs.
  useEffect(() => {
    if (status !== 'success') return;
    showToast(t('booking.review.submitted'));
    navigation.goBack();
  }, [status, navigation, t]);

  return (
    <ReviewForm
      appointmentDescription={`${professionalName} · ${formatDate(localDate, 'day')}`}
      status={status}
      error={error}
      onSubmit={(values) => mutate({ ...values, appointmentId: id })}
    />
  );
}
