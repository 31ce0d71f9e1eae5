import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { LongTextField } from '@/components/ui/LongTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { StarInput } from './StarInput';

interface ReviewValues {
  stars: number;
  text: string;
}

interface ReviewFormProps {
  appointmentDescription: string;
  status: 'idle' | 'pending' | 'error' | 'success';
  error: unknown;
  onSubmit: (values: ReviewValues) => void;
}

export function ReviewForm({ appointmentDescription, status, error, onSubmit }: ReviewFormProps) {
  const { t } = useTranslation();
  const tooLongMessage = t('common.tooLong', { limit: TEXT_LIMITS.reviewText.maxLength });
  const { control, handleSubmit } = useForm<ReviewValues>({
    defaultValues: { stars: 0, text: '' },
    resolver: createFormResolver(
      v.object({
        stars: v.pipe(v.number(), v.minValue(1, t('booking.review.starsRequired'))),
        text: v.pipe(
          v.string(),
          v.trim(),
          v.maxLength(TEXT_LIMITS.reviewText.maxLength, tooLongMessage),
        ),
      }),
    ),
  });
  const text = useWatch({ control, name: 'text' });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('booking.review.submit')}
        isLoading={status === 'pending'}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
  return (
    <Screen header={<BackHeader />} footer={footer}>
      <PageTitle
        title={t('booking.review.title')}
        description={appointmentDescription}
        subject="review"
      />
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarInput
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <LongTextField
        control={control}
        name="text"
        label={t('booking.review.text')}
        placeholder={t('booking.review.textPlaceholder')}
        limit={TEXT_LIMITS.reviewText.maxLength}
      />
      <Notice icon={SealCheckIcon} message={t('booking.review.attestation')} />
      <DiscardGuard hasUnsentText={status !== 'success' && text.trim() !== ''} />
    </Screen>
  );
}
