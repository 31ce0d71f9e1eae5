import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/appointments';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/formatting/family';
import { formatSlotStart } from '@/formatting/slots';

/** Explains to a minor a slot that awaits the guardian, or that never got the approval. */
export function ApprovalNote({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.approval' });
  const { isWithheld, approvalRequest, previousStart } = appointment;
  if (!isWithheld) return null;
  const sentences = approvalRequest
    ? [
        t('heldUntil', { when: formatInstant(approvalRequest.expiresAt) }),
        previousStart && t('replaces', { when: formatSlotStart(previousStart) }),
      ]
    : [t('neverSent')];
  return (
    <Text variant="small" color="textSecondary">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
