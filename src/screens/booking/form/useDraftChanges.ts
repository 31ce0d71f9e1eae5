import { useEffect, useEffectEvent, useState } from 'react';
import {
  type Appointment,
  getChosenSharing,
  useChangeAppointmentDetails,
  useRescheduleAppointment,
} from '@/api/appointments';
import { useAction } from '@/hooks/useAction';
import type { BookingValues } from './useBookingForm';

export type BookingDraft = BookingValues & { slotId: string };

/**
 * After a lost response the first request stands, and the user may have changed the form since.
 * Sharing that the user withdrew ends at once, and `applyDraft` sends the other changes.
 */
export function useDraftChanges(bookedAppointment: Appointment, draft: BookingDraft) {
  const [appointment, setAppointment] = useState(bookedAppointment);
  const changeDetails = useChangeAppointmentDetails();
  const reschedule = useRescheduleAppointment();
  const { id } = appointment;
  const { slotId, sharing } = draft;
  const [patientName, note] = [
    draft.patientName.trim() || appointment.patientName,
    draft.note.trim(),
  ];

  const endWithdrawnSharing = useEffectEvent(() => {
    const sent = getChosenSharing(appointment);
    const shareAnalysis = sent.shareAnalysis && sharing.shareAnalysis;
    const shareContext = sent.shareContext && sharing.shareContext;
    if (shareAnalysis === sent.shareAnalysis && shareContext === sent.shareContext) return;
    changeDetails.mutate({ id, shareAnalysis, shareContext }, { onSuccess: setAppointment });
  });
  useEffect(() => endWithdrawnSharing(), []);

  const { runAction, isPending, error } = useAction(async () => {
    setAppointment(await changeDetails.mutateAsync({ id, patientName, note }));
    if (slotId !== appointment.slotId) setAppointment(await reschedule.mutateAsync({ id, slotId }));
  });

  return {
    appointment,
    setAppointment,
    isDraftUnsaved:
      slotId !== appointment.slotId ||
      patientName !== appointment.patientName ||
      note !== (appointment.note ?? ''),
    applyDraft: runAction,
    isApplying: isPending,
    error: error ?? changeDetails.error,
  };
}
