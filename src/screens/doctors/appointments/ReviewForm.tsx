import { valibotResolver } from '@hookform/resolvers/valibot';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/Headers';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { DiscardGuard } from '../DiscardGuard';
import { LongTextField } from '../LongTextField';
import { StarInput } from './StarInput';

const MAX_TEXT_LENGTH = 1000;

interface ReviewValues {
  stars: number;
  text: string;
}

interface ReviewFormProps {
  visitDescription: string;
  status: 'idle' | 'pending' | 'error' | 'success';
  error: unknown;
  onSubmit: (values: ReviewValues) => void;
}

export function ReviewForm({ visitDescription, status, error, onSubmit }: ReviewFormProps) {
  const { t } = useTranslation();
  const tooLongMessage = t('doctors.booking.tooLong', { limit: MAX_TEXT_LENGTH });
  const { control, handleSubmit } = useForm<ReviewValues>({
    defaultValues: { stars: 0, text: '' },
    resolver: valibotResolver(
      v.object({
        stars: v.pipe(v.number(), v.minValue(1, t('doctors.review.starsRequired'))),
        text: v.pipe(v.string(), v.trim(), v.maxLength(MAX_TEXT_LENGTH, tooLongMessage)),
      }),
    ),
  });
  const text = useWatch({ control, name: 'text' });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('doctors.review.submit')}
        isLoading={status === 'pending'}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
  return (
    <Screen header={<BackHeader />} footer={footer}>
      <PageTitle title={t('doctors.review.title')} description={visitDescription} />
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
        label={t('doctors.review.text')}
        placeholder={t('doctors.review.textPlaceholder')}
        limit={MAX_TEXT_LENGTH}
      />
      <Notice icon={SealCheckIcon} message={t('doctors.review.attestation')} />
      <DiscardGuard hasUnsentText={status !== 'success' && text.trim() !== ''} />
    </Screen>
  );
}
