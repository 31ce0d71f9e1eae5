import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Minor, type MinorAppointment, useDecideRequest } from '@/api/family';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardAction } from '@/components/ui/CardAction';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInstant, formatMinorName } from '@/formatting/family';
import { formatSlotStart } from '@/formatting/slots';
import { useActionToast } from '@/hooks/useActionToast';
import { MinorAppointmentSummary } from './MinorAppointmentSummary';

const NO_SHARING = { shareAnalysis: false, shareContext: false };

interface RequestCardProps {
  minor: Minor;
  appointment: MinorAppointment;
  request: Schemas['ApprovalRequest'];
}

export function RequestCard({ minor, appointment, request }: RequestCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.request' });
  const decide = useDecideRequest(minor.id, appointment);
  const reportOutcome = useActionToast();
  // Sharing is a consent of its own, so a booking does not start with it checked.
  const [allowsSharing, setAllowsSharing] = useState(request.kind === 'sharing');
  const { kind, shareAnalysis, shareContext } = request;
  const name = formatMinorName(minor);
  const what = t(shareContext ? 'sharing.context' : 'sharing.analysis');

  const approveRequest = () => {
    const sharing = allowsSharing ? { shareAnalysis, shareContext } : NO_SHARING;
    return reportOutcome(
      decide.mutateAsync({ isApproved: true, ...sharing }),
      t(`approved.${kind}`),
    );
  };

  return (
    <Card role="group" aria-label={t(`kind.${kind}`, { name })}>
      <Column gap="md">
        <Text variant="label" color="accent">
          {t(`kind.${kind}`, { name })}
        </Text>
        <MinorAppointmentSummary appointment={appointment} />
        {kind === 'reschedule' && appointment.previousStart && (
          <Text variant="small">
            {t('previousStart', { when: formatSlotStart(appointment.previousStart) })}
          </Text>
        )}
        {kind === 'sharing' && <Text variant="small">{t('sharingMessage', { what })}</Text>}
        {kind === 'booking' && shareAnalysis && (
          <Checkbox
            label={t('allowSharing', { what })}
            isChecked={allowsSharing}
            onChange={setAllowsSharing}
          />
        )}
        <Row>
          <Badge
            tone="warning"
            icon={ClockIcon}
            label={t('expires', { when: formatInstant(request.expiresAt) })}
          />
        </Row>
        <Row isWrapping gap="sm">
          <ConfirmedAction
            title={t('declineTitle')}
            message={t('declineMessage', { name })}
            confirmLabel={t('declineConfirm')}
            successMessage={t('declined')}
            runAction={() => decide.mutateAsync({ isApproved: false, ...NO_SHARING })}
          >
            {(openConfirmation) => (
              <CardAction variant="secondary" label={t('decline')} onPress={openConfirmation} />
            )}
          </ConfirmedAction>
          <CardAction
            label={t('approve')}
            isLoading={decide.isPending && decide.variables?.isApproved}
            onPress={approveRequest}
          />
        </Row>
      </Column>
    </Card>
  );
}
