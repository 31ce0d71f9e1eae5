import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import {
  type OwnProfessional,
  useOwnProfessional,
  usePendingReviews,
  useOpenAppointments,
  useRefreshProfessionalArea,
} from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/navigation/types';
import { Agenda } from './Agenda';
import { TaskList } from './TaskList';

/** Its tab and date are route params, so that adding slots can return to their first day. */
export function ProfessionalAreaScreen({ navigation, route }: RootScreenProps<'ProfessionalArea'>) {
  const { tab = 'tasks', date } = route.params ?? {};
  const { t } = useTranslation();
  const professionalQuery = useOwnProfessional();
  const appointmentsQuery = useOpenAppointments();
  const reviewsQuery = usePendingReviews();
  const refreshArea = useRefreshProfessionalArea();
  const isRetired = hasErrorCode(professionalQuery.error, 'listing_required');
  const professional = isRetired ? undefined : professionalQuery.data;

  const taskCount = (appointmentsQuery.data?.length ?? 0) + (reviewsQuery.data?.length ?? 0);
  const total = `${taskCount}${appointmentsQuery.hasNextPage || reviewsQuery.hasNextPage ? '+' : ''}`;
  const tasksLabel =
    professional && taskCount
      ? t('booking.professionalArea.tasksWithCount', { total })
      : t('booking.professionalArea.tabs.tasks');
  const openAddSlots = (ownProfessional: OwnProfessional) =>
    navigation.navigate('AddSlots', { professional: ownProfessional, date });

  const header = (
    <>
      <BackHeader title={t('booking.professionalArea.title')}>
        {professional && (
          <IconButton
            icon={EyeIcon}
            accessibilityLabel={t('booking.appointments.viewProfile')}
            onPress={() => navigation.navigate('ProfessionalDetail', { professional })}
          />
        )}
      </BackHeader>
      <SegmentedControl
        options={[
          { value: 'tasks', label: tasksLabel },
          { value: 'agenda', label: t('booking.professionalArea.tabs.agenda') },
        ]}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </>
  );
  const footer = professional && tab === 'agenda' && (
    <Button
      icon={PlusIcon}
      label={t('booking.professionalArea.slots.title')}
      onPress={() => openAddSlots(professional)}
    />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={refreshArea}>
      <QueryView
        query={{ ...professionalQuery, data: professional, refetch: refreshArea }}
        skeleton={<CardsSkeleton />}
      >
        {(ownProfessional) => (
          <>
            <OfflineBanner />
            {tab === 'tasks' ? (
              <TaskList
                appointmentsQuery={appointmentsQuery}
                reviewsQuery={reviewsQuery}
                onAddSlots={() => openAddSlots(ownProfessional)}
              />
            ) : (
              <Agenda
                professional={ownProfessional}
                date={date ?? ownProfessional.today}
                onSelectDate={(value) => navigation.setParams({ date: value })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
