import { useQueryClient } from '@tanstack/react-query';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accountKeys } from '@/api/account';
import { useFamily } from '@/api/family';
import { PhoneStatusNotice } from '@/components/account/PhoneStatusNotice';
import { ProfileSetupCard } from '@/components/account/ProfileSetupCard';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader, SectionHeader, TabHeader } from '@/components/ui/Headers';
import { Illustration } from '@/components/ui/Illustration';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { useAction } from '@/hooks/useAction';
import { useIsFirstScreen } from '@/hooks/useIsFirstScreen';
import type { RootScreenProps } from '@/navigation/types';
import { InvitationCard } from './InvitationCard';
import { MinorCard } from './MinorCard';
import { RequestList } from './RequestList';

export function FamilyScreen({ navigation }: RootScreenProps<'Family'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family' });
  const queryClient = useQueryClient();
  const query = useFamily();
  const isFirstScreen = useIsFirstScreen();
  const refreshFamily = () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: accountKeys.all })]);
  const checkAgain = useAction(refreshFamily);

  const header = isFirstScreen ? (
    <TabHeader overline={t('overline')} title={t('title')} />
  ) : (
    <BackHeader title={t('title')} />
  );
  const emptyState = (
    <EmptyState subject="family" title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t('empty.action')}
        isLoading={checkAgain.isPending}
        onPress={checkAgain.runAction}
      />
    </EmptyState>
  );
  const illustration = (
    <View style={styles.illustration}>
      <Illustration subject="family" />
    </View>
  );
  const phoneProofCard = (
    <ActionCard icon={DeviceMobileIcon} title={t('phoneProof.title')} body={t('phoneProof.body')}>
      <Button
        label={t('phoneProof.action')}
        onPress={() => navigation.navigate('ChangePhone', { isRepeatedProof: true })}
      />
    </ActionCard>
  );

  return (
    <Screen header={header} onRefresh={refreshFamily}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ minors, invitations, needsPhoneProof }) => (
          <>
            <OfflineBanner />
            <PhoneStatusNotice />
            {minors.length === 0 && (needsPhoneProof || invitations.length > 0) && illustration}
            {needsPhoneProof && phoneProofCard}
            {invitations.length > 0 && (
              <ShiftGuard gap="lg" itemKeys={invitations.map(({ minorId }) => minorId)}>
                {invitations.map((invitation) => (
                  <InvitationCard key={invitation.minorId} invitation={invitation} />
                ))}
              </ShiftGuard>
            )}
            {minors.some(({ requests }) => requests.length > 0) && (
              <>
                <RequestList minors={minors} />
                <SectionHeader title={t('minors')} />
              </>
            )}
            {minors.map((minor) => (
              <MinorCard key={minor.id} minor={minor} />
            ))}
            {minors.length + invitations.length === 0 && !needsPhoneProof && emptyState}
            {isFirstScreen && <ProfileSetupCard />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { alignSelf: 'center' } });
