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
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { BackHeader } from '@/components/ui/Headers';
import { LongTextField } from '@/components/ui/LongTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { formatDate } from '@/formatting/dates';
import { useIsOnline } from '@/hooks/useIsOnline';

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
  const createTextSchema = (limit: number) =>
    v.pipe(v.string(), v.trim(), v.maxLength(limit, t('common.tooLong', { limit })));

  const { control, handleSubmit } = useForm<BookingValues>({
    values: { patientName: usePreviousPatientName() ?? '', note: '', shareAnalysis: false },
    resetOptions: { keepDirtyValues: true },
    resolver: valibotResolver(
      v.object({
        patientName: v.pipe(
          createTextSchema(TEXT_LIMITS.patientName.maxLength),
          v.minLength(TEXT_LIMITS.patientName.minLength, t('booking.form.nameRequired')),
        ),
        note: createTextSchema(TEXT_LIMITS.appointmentNote.maxLength),
        shareAnalysis: v.boolean(),
      }),
    ),
  });
  const note = useWatch({ control, name: 'note' });

  const footer = (
    <>
      {isOffline ? (
        <Notice tone="warning" icon={CloudSlashIcon} message={t('booking.form.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={t('booking.form.confirm')}
        isDisabled={!hasSlot}
        isLoading={isSubmitting}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );

  return (
    // A new key resets the scroll offset, because the slot picker appears at the top.
    <Screen
      key={String(hasSlot)}
      header={<BackHeader title={t('booking.form.title')} />}
      footer={footer}
    >
      {children}
      <FormTextField
        control={control}
        name="patientName"
        label={t('booking.form.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <LongTextField
        control={control}
        name="note"
        label={t('booking.form.note')}
        placeholder={t('booking.form.notePlaceholder')}
        limit={TEXT_LIMITS.appointmentNote.maxLength}
      />
      {hasConsent && latestAnalysis && (
        <Controller
          control={control}
          name="shareAnalysis"
          render={({ field }) => (
            <Checkbox
              label={t('booking.form.shareAnalysis', {
                date: formatDate(latestAnalysis.createdAt, 'day'),
              })}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('booking.form.privacy')}
      </Text>
      <DiscardGuard hasUnsentText={note.trim() !== ''} />
    </Screen>
  );
}
