import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Supervision, useEndOwnLink, useInviteGuardian } from '@/api/supervision';
import type { Schemas } from '@/api/types';
import { keepPhoneOnOneLine } from '@/components/account/keepPhoneOnOneLine';
import { Avatar } from '@/components/booking/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getFirstName } from '@/formatting/family';
import { formatPhone } from '@/formatting/phone';
import { useActionToast } from '@/hooks/useActionToast';
import { showToast } from '@/store/toast';

const STATUS_TONES = {
  linked: 'success',
  waiting: 'warning',
  invited: 'accent',
  none: 'neutral',
} as const;

function getStatus({ linkStatus, controls }: Supervision): keyof typeof STATUS_TONES {
  if (linkStatus === 'linked') return 'linked';
  if (controls.needsApproval) return 'waiting';
  return linkStatus === 'offered' ? 'invited' : 'none';
}

interface GuardianCardProps {
  supervision: Supervision;
  guardian: Schemas['Guardian'];
}

/** The guardian, the state of the link, and the minor's next step towards it. */
export function GuardianCard({ supervision, guardian }: GuardianCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const navigation = useNavigation();
  const invite = useInviteGuardian();
  const withdrawInvitation = useEndOwnLink();
  const reportOutcome = useActionToast();
  const [isInviting, setIsInviting] = useState(false);
  const status = getStatus(supervision);
  const name = getFirstName(guardian.name);

  const handleInvited = () => {
    setIsInviting(false);
    showToast(t('invited'));
  };

  return (
    <Card>
      <ShiftGuard gap="md" itemKeys={[status]}>
        <Row gap="md">
          <Avatar name={guardian.name} size={52} />
          <Column isFlexible gap="xs">
            <Column>
              <Text variant="cardTitle">{guardian.name}</Text>
              <Text variant="small" color="textSecondary">
                {formatPhone(guardian.phone)}
              </Text>
            </Column>
            <Row>
              <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
            </Row>
          </Column>
        </Row>
        {status === 'waiting' && (
          <>
            <Text variant="small" color="textSecondary">
              {t('waitingHint', { name })}
            </Text>
            <Button
              variant="secondary"
              isCompact
              label={t('resend')}
              onPress={() => navigation.navigate('ChangeGuardian', { isSameGuardian: true })}
            />
          </>
        )}
        {status === 'none' && (
          <Button isCompact label={t('invite')} onPress={() => setIsInviting(true)} />
        )}
        {status === 'invited' && (
          <Button
            variant="secondary"
            isCompact
            label={t('withdraw')}
            isLoading={withdrawInvitation.isPending}
            onPress={() => reportOutcome(withdrawInvitation.mutateAsync(), t('withdrawn'))}
          />
        )}
      </ShiftGuard>
      <Sheet
        isOpen={isInviting}
        title={t('inviteTitle', { name })}
        onClose={() => setIsInviting(false)}
      >
        <Text color="textSecondary">
          {t('inviteMessage', { phone: keepPhoneOnOneLine(guardian.phone) })}
        </Text>
        <ErrorNotice error={invite.error} />
        <Button
          label={t('inviteConfirm')}
          isLoading={invite.isPending}
          onPress={() => invite.mutate(undefined, { onSuccess: handleInvited })}
        />
      </Sheet>
    </Card>
  );
}
