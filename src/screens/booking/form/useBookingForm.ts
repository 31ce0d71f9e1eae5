import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { type Sharing, usePreviousPatientName } from '@/api/appointments';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { TEXT_LIMITS } from '@/domain/textLimits';

export interface BookingValues {
  patientName: string;
  note: string;
  sharing: Sharing;
}

export function useBookingForm() {
  const { t } = useTranslation();
  const createTextSchema = (limit: number) =>
    v.pipe(v.string(), v.trim(), v.maxLength(limit, t('common.tooLong', { limit })));

  return useForm<BookingValues>({
    values: {
      patientName: usePreviousPatientName() ?? '',
      note: '',
      sharing: { shareAnalysis: false, shareContext: false },
    },
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(
      v.object({
        patientName: v.pipe(
          createTextSchema(TEXT_LIMITS.patientName.maxLength),
          v.minLength(TEXT_LIMITS.patientName.minLength, t('booking.form.nameRequired')),
        ),
        note: createTextSchema(TEXT_LIMITS.appointmentNote.maxLength),
        sharing: v.object({ shareAnalysis: v.boolean(), shareContext: v.boolean() }),
      }),
    ),
  });
}
