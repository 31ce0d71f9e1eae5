import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { useTranslation } from 'react-i18next';
import { useAnswerInvitation } from '@/api/family';
import type { Schemas } from '@/api/types';
import { ActionCard } from '@/components/ui/ActionCard';
import { CardAction } from '@/components/ui/CardAction';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Stack';
import { useActionToast } from '@/hooks/useActionToast';

export function InvitationCard({ invitation }: { invitation: Schemas['Invitation'] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.invitation' });
  const answer = useAnswerInvitation(invitation.minorId);
  const reportOutcome = useActionToast();
  const { phoneSuffix } = invitation;
  return (
    <ActionCard icon={EnvelopeSimpleOpenIcon} title={t('title', { phoneSuffix })} body={t('body')}>
      <Row isWrapping gap="sm">
        <ConfirmedAction
          title={t('declineTitle')}
          message={t('declineMessage')}
          confirmLabel={t('declineConfirm')}
          successMessage={t('declined')}
          runAction={() => answer.mutateAsync(false)}
        >
          {(openConfirmation) => (
            <CardAction variant="secondary" label={t('decline')} onPress={openConfirmation} />
          )}
        </ConfirmedAction>
        <CardAction
          label={t('accept')}
          isLoading={answer.isPending && answer.variables}
          onPress={() => reportOutcome(answer.mutateAsync(true), t('accepted'))}
        />
      </Row>
    </ActionCard>
  );
}
