import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createFreeSlotsQuery,
  type ProfessionalDetail,
  type Slot,
  useProfessional,
  usePublishedReviews,
  useRefreshProfessional,
} from '@/api/professionals';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/navigation/types';
import { PracticeContact } from '../PracticeContact';
import { ProfessionalIdentity } from '../ProfessionalIdentity';
import { RetiredProfessional } from '../RetiredProfessional';
import { SlotBar } from '../SlotBar';
import { SlotPicker } from '../SlotPicker';
import { Biography } from './Biography';
import { FocusAreas } from './FocusAreas';
import { ProfessionalFacts } from './ProfessionalFacts';
import { ReviewsSection } from './ReviewsSection';

function useEarliestSlot(id: string, detail: ProfessionalDetail | undefined): Slot | undefined {
  const date = detail?.availableDates[0] ?? '';
  return useQuery({ ...createFreeSlotsQuery(id, date), enabled: date !== '' }).data?.items[0];
}

export function ProfessionalDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProfessionalDetail'>) {
  const { t } = useTranslation();
  const { id, name } = route.params.professional;
  const query = useProfessional(id);
  const reviewsQuery = usePublishedReviews(id);
  const refreshProfessional = useRefreshProfessional(id);
  const professional = query.data ?? route.params.professional;
  const [chosenSlot, setChosenSlot] = useState<Slot>();
  const earliestSlot = useEarliestSlot(id, query.data);
  const isBookable = query.data?.isOwnListing === false && query.data.availableDates.length > 0;

  // The slot may be taken by the time the user returns from the booking form.
  useFocusEffect(useCallback(() => () => setChosenSlot(undefined), []));

  if (query.isRetired) return <RetiredProfessional name={name} />;

  const footer = isBookable && (
    <SlotBar
      slot={chosenSlot ?? earliestSlot}
      caption={
        chosenSlot
          ? t('booking.slots.duration', { minutes: chosenSlot.minutes })
          : t('booking.detail.earliestSlot')
      }
      actionLabel={t('booking.detail.book')}
      onPress={(slot) => navigation.navigate('Booking', { professional, slot })}
    />
  );
  return (
    <Screen header={<BackHeader />} footer={footer} onRefresh={refreshProfessional}>
      <ProfessionalIdentity professional={professional} isLarge />
      <FocusAreas focusAreas={professional.focusAreas} />
      <ProfessionalFacts professional={professional} distance={route.params.distance} />
      <InlineQueryView query={query} skeletonHeight={240}>
        {(detail) => (
          <>
            <OfflineBanner />
            {detail.biography && <Biography text={detail.biography} />}
            {detail.isOwnListing && <Notice message={t('booking.detail.ownProfile')} />}
            {!detail.isOffered && <Notice message={t('family.errors.specialty_not_offered')} />}
            {detail.isOffered && !detail.isOwnListing && (
              <SlotPicker
                professional={detail}
                selectedSlotId={(chosenSlot ?? earliestSlot)?.id}
                onSelectSlot={setChosenSlot}
              />
            )}
            <Column gap="md">
              <SectionHeader title={t('booking.practice.title')} />
              <ListCard>
                <PracticeContact professional={detail} />
              </ListCard>
            </Column>
            <ReviewsSection professional={detail} query={reviewsQuery} />
          </>
        )}
      </InlineQueryView>
    </Screen>
  );
}
