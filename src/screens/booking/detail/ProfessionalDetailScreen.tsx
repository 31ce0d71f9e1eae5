import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type Slot,
  useProfessional,
  usePublishedReviews,
  useRefreshProfessional,
} from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSlotStart } from '@/formatting/slots';
import type { RootScreenProps } from '@/navigation/types';
import { ProfessionalIdentity } from '../ProfessionalIdentity';
import { SlotPicker } from '../SlotPicker';
import { ProfessionalFacts } from './ProfessionalFacts';
import { ReviewsSection } from './ReviewsSection';

function BookingBar({ slot, onBook }: { slot: Slot | undefined; onBook: (slot: Slot) => void }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column isFlexible>
        {slot && (
          <Text variant="caption" color="textSecondary">
            {t('booking.slots.duration', { minutes: slot.minutes })}
          </Text>
        )}
        <Text variant="cardTitle" color={slot ? 'text' : 'textSecondary'}>
          {slot ? formatSlotStart(slot) : t('booking.detail.chooseSlot')}
        </Text>
      </Column>
      <Button
        label={t('booking.detail.book')}
        isDisabled={!slot}
        onPress={() => slot && onBook(slot)}
        style={styles.bookButton}
      />
    </Row>
  );
}

export function ProfessionalDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProfessionalDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params.professional;
  const query = useProfessional(id);
  const reviewsQuery = usePublishedReviews(id);
  const refreshProfessional = useRefreshProfessional(id);
  const professional = query.data ?? route.params.professional;
  const [slot, setSlot] = useState<Slot>();
  const isBookable = query.data?.isOwnListing === false && query.data.availableDates.length > 0;

  // The slot may be taken by the time the user returns from the booking form.
  useFocusEffect(useCallback(() => () => setSlot(undefined), []));

  const openBooking = (chosenSlot: Slot) =>
    navigation.navigate('Booking', { professional, slot: chosenSlot });

  return (
    <Screen
      header={<BackHeader />}
      footer={isBookable && <BookingBar slot={slot} onBook={openBooking} />}
      onRefresh={refreshProfessional}
    >
      <ProfessionalIdentity professional={professional} isLarge />
      <ProfessionalFacts professional={professional} distanceKm={route.params.distanceKm} />
      <InlineQueryView query={query} skeletonHeight={240}>
        {(detail) => (
          <>
            <OfflineBanner />
            {detail.isOwnListing && <Notice message={t('booking.detail.ownProfile')} />}
            <SlotPicker professional={detail} selectedSlotId={slot?.id} onSelectSlot={setSlot} />
            <ReviewsSection professional={detail} query={reviewsQuery} />
          </>
        )}
      </InlineQueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ bookButton: { minWidth: '38%' } });
