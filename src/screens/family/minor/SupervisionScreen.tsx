import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { accountKeys, useAccount } from '@/api/account';
import { appointmentKeys } from '@/api/appointments';
import {
  type Supervision,
  supervisionKeys,
  useMarkOwnEventsSeen,
  useSupervision,
} from '@/api/supervision';
import type { Schemas } from '@/api/types';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getFirstName } from '@/formatting/family';
import { EventGroup } from '../EventGroup';
import { UsageCard } from '../UsageCard';
import { useEventGroups } from '../useEventGroups';
import { AwaitingGroup } from './AwaitingGroup';
import { ControlsInForce, PrivacyGroup } from './ControlsInForce';
import { GuardianCard } from './GuardianCard';
import { GuardianOptions } from './GuardianOptions';

const SHOWN_RESOURCES = [accountKeys, appointmentKeys, supervisionKeys];

interface SupervisionDetailsProps {
  supervision: Supervision;
  guardian: Schemas['Guardian'];
}

function SupervisionDetails({ supervision, guardian }: SupervisionDetailsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const { linkStatus, controls, usage, events } = supervision;
  const { news, history } = useEventGroups(events, useMarkOwnEventsSeen().mutate);
  const name = getFirstName(guardian.name);
  const isLinked = linkStatus === 'linked';
  const isSupervised = isLinked || controls.needsApproval;

  return (
    <>
      <OfflineBanner />
      <PageTitle
        subject="family"
        title={t('title')}
        description={t(isSupervised ? 'description' : 'unlinkedDescription', { name })}
      />
      <EventGroup kind="news" events={news} />
      <GuardianCard supervision={supervision} guardian={guardian} />
      {controls.needsApproval && <AwaitingGroup />}
      <ControlsInForce supervision={supervision} name={name} />
      {isLinked && <UsageCard usage={usage} limitMinutes={controls.dailyLimitMinutes} />}
      <PrivacyGroup supervision={supervision} name={name} />
      <EventGroup kind="history" events={history} />
      <GuardianOptions canEndLink={isLinked && !controls.needsApproval} name={name} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('ending')}
      </Text>
    </>
  );
}

/** Everything that the guardian sees and decides, for the minor. */
export function SupervisionScreen() {
  const queryClient = useQueryClient();
  const query = useSupervision({ staleTime: 0 });
  const guardian = useAccount().data?.guardian;
  const refreshScreen = () =>
    Promise.all(
      SHOWN_RESOURCES.map(({ all }) =>
        queryClient.refetchQueries({ queryKey: all, type: 'active' }),
      ),
    );

  return (
    <Screen header={<BackHeader />} onRefresh={refreshScreen}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(supervision) =>
          guardian && <SupervisionDetails supervision={supervision} guardian={guardian} />
        }
      </QueryView>
    </Screen>
  );
}
