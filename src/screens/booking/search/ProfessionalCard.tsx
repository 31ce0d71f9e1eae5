import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { NearbyProfessional, Slot } from '@/api/professionals';
import { TimeZoneLabel } from '@/components/booking/TimeZoneLabel';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/formatting/dates';
import { formatNumber } from '@/formatting/numbers';
import { formatSlotStart } from '@/formatting/slots';
import { capitalize } from '@/formatting/text';
import { spacing } from '@/theme';
import { formatDistance } from '../formatDistance';
import { ProfessionalIdentity } from '../ProfessionalIdentity';
import { Star } from '../Stars';
import { isNearby } from './nearby';

/** From this screen width, two times and the "more" chip fit on one line. */
const TWO_SLOTS_MIN_WIDTH = 375;

/** A weekday alone is unambiguous only within the next six days. */
function formatSlotChip({ localDate, localTime }: Slot): string {
  const isThisWeek = differenceInCalendarDays(parseISO(localDate), new Date()) < 7;
  const day = capitalize(formatDate(localDate, isThisWeek ? 'weekday' : 'shortDay'));
  return `${day} ${localTime}`;
}

function RatingAndDistance({ professional }: { professional: NearbyProfessional }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, addressArea, city, distanceKm } = professional;
  const details = [
    ratingAvg === null ? t('booking.search.noReviews') : `(${ratingCount})`,
    isNearby(professional) ? addressArea : city,
    formatDistance(distanceKm),
  ];
  return (
    <Row gap="xs">
      <Star size={16} isFilled={ratingAvg !== null} />
      {ratingAvg !== null && <Text variant="smallStrong">{formatNumber(ratingAvg, 1)}</Text>}
      <Text variant="small" color="textSecondary" style={styles.details}>
        {details.join(' · ')}
      </Text>
    </Row>
  );
}

/** A search result. Each slot chip opens the booking form. */
export function ProfessionalCard({ professional }: { professional: NearbyProfessional }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, distanceKm, nextSlots } = professional;
  const shownSlotCount = useSafeAreaFrame().width >= TWO_SLOTS_MIN_WIDTH ? 2 : 1;
  const [firstSlot] = nextSlots;
  const openDetail = () => navigation.navigate('ProfessionalDetail', { professional, distanceKm });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <ProfessionalIdentity professional={professional} />
        <RatingAndDistance professional={professional} />
      </Touchable>
      {firstSlot ? (
        <>
          <Row isWrapping style={styles.slots}>
            {nextSlots.slice(0, shownSlotCount).map((slot) => (
              <Chip
                key={slot.id}
                isSelected
                label={formatSlotChip(slot)}
                accessibilityLabel={t('booking.search.bookSlot', {
                  when: formatSlotStart(slot),
                  name,
                })}
                onPress={() => navigation.navigate('Booking', { professional, slot })}
              />
            ))}
            {nextSlots.length > shownSlotCount && (
              <Chip
                label={t('booking.search.moreSlots')}
                accessibilityLabel={t('booking.search.moreSlotsLabel', { name })}
                onPress={openDetail}
              />
            )}
          </Row>
          <TimeZoneLabel start={firstSlot} />
        </>
      ) : (
        <Text variant="small" color="textSecondary">
          {t('booking.search.noSlots')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.md },
  details: { flex: 1 },
  slots: { gap: 6 },
});
