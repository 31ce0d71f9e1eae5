import { useNavigation } from '@react-navigation/native';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useRoutine } from '@/api/routine';
import { useSupervision } from '@/api/supervision';
import { SupervisionRow } from '@/components/family/SupervisionRow';
import { useRemainingMinutes } from '@/components/family/useRemainingMinutes';
import { TodayChecklist } from '@/components/routine/TodayChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { formatDuration } from '@/formatting/family';
import type { RootRoutes } from '@/navigation/types';
import { headerTints } from '@/theme';

/** Step logs, the controls, existing appointments, the account and the data rights. */
const UNLIMITED_ROUTES: (keyof RootRoutes)[] = [
  'GuidedRoutine',
  'Supervision',
  'ChangeGuardian',
  'GuardianPending',
  'MyAppointments',
  'Profile',
  'EditProfile',
  'ChangePhone',
  'ChangePassword',
  'Privacy',
  'DataRights',
  'DeleteAccount',
  'Legal',
];

function TimeLimitScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: supervision, refetch } = useSupervision();
  const routine = useRoutine().data;
  const hasProfile = Boolean(useAccount().data?.profile);
  const limit = formatDuration(supervision?.controls.dailyLimitMinutes ?? 0);

  return (
    <Screen
      header={navigation.canGoBack() && <BackHeader />}
      tint={headerTints.pm}
      onRefresh={refetch}
    >
      <EmptyState
        isCompact
        subject="timeLimit"
        title={t('family.timeLimit.title')}
        message={t('family.timeLimit.message', { limit })}
      />
      {routine && <TodayChecklist routine={routine} />}
      <ListCard>
        <SupervisionRow />
        {hasProfile && (
          <ListRow
            icon={CalendarCheckIcon}
            title={t('profile.links.MyAppointments')}
            onPress={() => navigation.navigate('MyAppointments')}
          />
        )}
        <ListRow
          icon={UserIcon}
          title={t('family.timeLimit.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
    </Screen>
  );
}

/** Wraps each screen of a minor's stack, and replaces a limited one once today's time is used. */
export function TimeLimitGate({
  routeName,
  children,
}: PropsWithChildren<{ routeName: keyof RootRoutes }>) {
  const isLimited = useRemainingMinutes() === 0 && !UNLIMITED_ROUTES.includes(routeName);
  return isLimited ? <TimeLimitScreen /> : children;
}
