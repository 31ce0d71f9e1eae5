import { valibotResolver } from '@hookform/resolvers/valibot';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAccount } from '@/api/account';
import { useAnalysisHistory } from '@/api/analysis';
import { usePreviousPatientName } from '@/api/appointments';
import { ConnectionError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FormTextField } from '@/components/FormTextField';
import { BackHeader } from '@/components/Headers';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatDate } from '@/formatting/dates';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DiscardGuard } from '../DiscardGuard';
import { LongTextField } from '../LongTextField';

const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;

export interface BookingValues {
  patientName: string;
  note: string;
  shareAnalysis: boolean;
}

interface BookingFormProps {
  /** The professional and the slot, shown above the fields. */
  children: ReactNode;
  hasSlot: boolean;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (values: BookingValues) => void;
}

export function BookingForm({
  children,
  hasSlot,
  isSubmitting,
  error,
  onSubmit,
}: BookingFormProps) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || error instanceof ConnectionError;
  const hasConsent = Boolean(useAccount().data?.analysisConsentAt);
  const latestAnalysis = useAnalysisHistory().data?.[0];
  const createText = (limit: number) =>
    v.pipe(v.string(), v.trim(), v.maxLength(limit, t('doctors.booking.tooLong', { limit })));

  const { control, handleSubmit } = useForm<BookingValues>({
    values: { patientName: usePreviousPatientName() ?? '', note: '', shareAnalysis: false },
    resetOptions: { keepDirtyValues: true },
    resolver: valibotResolver(
      v.object({
        patientName: v.pipe(
          createText(MAX_NAME_LENGTH),
          v.minLength(1, t('doctors.booking.nameRequired')),
        ),
        note: createText(MAX_NOTE_LENGTH),
        shareAnalysis: v.boolean(),
      }),
    ),
  });
  const note = useWatch({ control, name: 'note' });

  const footer = (
    <>
      {isOffline ? (
        <Notice tone="warning" icon={CloudSlashIcon} message={t('doctors.booking.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={t('doctors.booking.confirm')}
        isDisabled={!hasSlot}
        isLoading={isSubmitting}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );

  return (
    // The key scrolls back to the top, where the fresh slots appear when the slot is lost.
    <Screen
      key={String(hasSlot)}
      header={<BackHeader title={t('doctors.booking.title')} />}
      footer={footer}
    >
      {children}
      <FormTextField
        control={control}
        name="patientName"
        label={t('doctors.booking.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <LongTextField
        control={control}
        name="note"
        label={t('doctors.booking.note')}
        placeholder={t('doctors.booking.notePlaceholder')}
        limit={MAX_NOTE_LENGTH}
      />
      {hasConsent && latestAnalysis && (
        <Controller
          control={control}
          name="shareAnalysis"
          render={({ field }) => (
            <Checkbox
              label={t('doctors.booking.shareAnalysis', {
                date: formatDate(latestAnalysis.createdAt, 'day'),
              })}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('doctors.booking.privacy')}
      </Text>
      <DiscardGuard hasUnsentText={note.trim() !== ''} />
    </Screen>
  );
}
