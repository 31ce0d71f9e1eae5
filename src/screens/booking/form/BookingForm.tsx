import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConnectionError, UnconfirmedWriteError } from '@/api/errors';
import { useControls, useIsMinor } from '@/api/supervision';
import { Button } from '@/components/ui/Button';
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
import { SharingOptions, useShareableAnalysis } from '../SharingOptions';
import type { BookingValues } from './useBookingForm';

interface BookingFormProps {
  form: UseFormReturn<BookingValues>;
  /** The professional and the slot, shown above the fields. */
  children: ReactNode;
  hasSlot: boolean;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (values: BookingValues) => void;
}

export function BookingForm(props: BookingFormProps) {
  const { form, children, hasSlot, isSubmitting, error, onSubmit } = props;
  const { control, handleSubmit } = form;
  const { t } = useTranslation();
  const isDisconnected = !useIsOnline() || error instanceof ConnectionError;
  const isOffline = isDisconnected && !isSubmitting && !(error instanceof UnconfirmedWriteError);
  const analysis = useShareableAnalysis();
  const isMinor = useIsMinor();
  const { needsApproval, isLinked } = useControls();
  const note = useWatch({ control, name: 'note' });

  const footer = (
    <>
      {isOffline ? (
        <Notice tone="warning" icon={CloudSlashIcon} message={t('booking.form.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={t(needsApproval ? 'booking.approval.submit' : 'booking.form.confirm')}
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
      {(needsApproval || isLinked) && (
        <Notice
          icon={UsersIcon}
          message={t(needsApproval ? 'booking.approval.required' : 'booking.approval.notified')}
        />
      )}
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
      {analysis && (
        <Controller
          control={control}
          name="sharing"
          render={({ field }) => (
            <SharingOptions
              analysisLabel={t('booking.form.shareAnalysis', {
                date: formatDate(analysis.createdAt, 'day'),
              })}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t(isMinor ? 'booking.approval.privacy' : 'booking.form.privacy')}
      </Text>
      <DiscardGuard hasUnsentText={note.trim() !== ''} />
    </Screen>
  );
}
