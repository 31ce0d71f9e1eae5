import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { type Minor, useFamily, useMarkMinorEventsSeen } from '@/api/family';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatMinorName } from '@/formatting/family';
import type { RootScreenProps } from '@/navigation/types';
import { EventGroup } from '../EventGroup';
import { UsageCard } from '../UsageCard';
import { useEventGroups } from '../useEventGroups';
import { ControlsGroup } from './ControlsGroup';
import { DataGroup } from './DataGroup';
import { LinkGroup } from './LinkGroup';
import { RequestList } from './RequestList';

function MinorDetails({ minor }: { minor: Minor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { news, history } = useEventGroups(minor.events, useMarkMinorEventsSeen(minor.id).mutate);
  return (
    <>
      <OfflineBanner />
      {minor.nickname === null && (
        <Notice
          icon={PencilSimpleIcon}
          message={t('family.link.unnamed')}
          onPress={() => navigation.navigate('Nickname', { minorId: minor.id, nickname: '' })}
        />
      )}
      <UsageCard usage={minor.usage} limitMinutes={minor.controls.dailyLimitMinutes} />
      <RequestList minors={[minor]} />
      <EventGroup kind="news" events={news} />
      <ControlsGroup minor={minor} />
      {minor.controls.needsApproval && <DataGroup minor={minor} />}
      <LinkGroup minor={minor} />
      {!minor.controls.needsApproval && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('family.data.fromSixteen', { name: formatMinorName(minor) })}
        </Text>
      )}
      <EventGroup kind="history" events={history} />
    </>
  );
}

export function MinorScreen({ navigation, route }: RootScreenProps<'Minor'>) {
  const { t } = useTranslation();
  const query = useFamily();
  const minor = query.data?.minors.find(({ id }) => id === route.params.minorId);

  const header = (
    <BackHeader title={minor && formatMinorName(minor)}>
      {minor && <Text color="textSecondary">{t('family.age', { count: minor.age })}</Text>}
    </BackHeader>
  );
  const endedState = (
    <EmptyState
      subject="privacy"
      title={t('family.link.goneTitle')}
      message={t('family.link.goneMessage')}
    >
      <Button label={t('booking.form.done')} onPress={navigation.goBack} />
    </EmptyState>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {() => (minor ? <MinorDetails minor={minor} /> : endedState)}
      </QueryView>
    </Screen>
  );
}
