import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import {
  type OwnListing,
  useOwnListing,
  usePendingReviews,
  usePendingVisits,
  useRefreshListing,
} from '@/api/listing';
import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { RootScreenProps } from '@/navigation/types';
import { CardsSkeleton } from '../CardsSkeleton';
import { Agenda } from './Agenda';
import { TaskList } from './TaskList';

/** Its tab and date are route params, so that adding slots can return to their first day. */
export function ProfessionalAreaScreen({ navigation, route }: RootScreenProps<'ProfessionalArea'>) {
  const { tab = 'tasks', date } = route.params ?? {};
  const { t } = useTranslation();
  const listingQuery = useOwnListing();
  const visitsQuery = usePendingVisits();
  const reviewsQuery = usePendingReviews();
  const refresh = useRefreshListing();
  const isRetired = hasErrorCode(listingQuery.error, 'listing_required');
  const listing = isRetired ? undefined : listingQuery.data;

  const taskCount = (visitsQuery.data?.length ?? 0) + (reviewsQuery.data?.length ?? 0);
  const total = `${taskCount}${visitsQuery.hasNextPage || reviewsQuery.hasNextPage ? '+' : ''}`;
  const tasksLabel =
    listing && taskCount
      ? t('doctors.area.tasksWithCount', { total })
      : t('doctors.area.tabs.tasks');
  const openAddSlots = (ownListing: OwnListing) =>
    navigation.navigate('AddSlots', { listing: ownListing, date });

  const header = (
    <>
      <BackHeader title={t('doctors.area.title')}>
        {listing && (
          <IconButton
            icon={EyeIcon}
            accessibilityLabel={t('doctors.appointments.viewProfile')}
            onPress={() => navigation.navigate('DoctorDetail', { professional: listing })}
          />
        )}
      </BackHeader>
      <SegmentedControl
        options={[
          { value: 'tasks', label: tasksLabel },
          { value: 'agenda', label: t('doctors.area.tabs.agenda') },
        ]}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </>
  );
  const footer = listing && tab === 'agenda' && (
    <Button
      icon={PlusIcon}
      label={t('doctors.area.slots.title')}
      onPress={() => openAddSlots(listing)}
    />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={refresh}>
      <QueryView
        query={{ ...listingQuery, data: listing, refetch: refresh }}
        skeleton={<CardsSkeleton />}
      >
        {(ownListing) => (
          <>
            <OfflineBanner />
            {tab === 'tasks' ? (
              <TaskList
                visitsQuery={visitsQuery}
                reviewsQuery={reviewsQuery}
                onAddSlots={() => openAddSlots(ownListing)}
              />
            ) : (
              <Agenda
                listing={ownListing}
                date={date ?? ownListing.today}
                onSelectDate={(value) => navigation.setParams({ date: value })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
