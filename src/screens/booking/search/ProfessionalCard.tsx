import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { NearbyProfessional, Slot } from '@/api/professionals';
import { TimeZoneLabel } from '@/components/booking/TimeZoneLabel';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LineBox } from '@/components/ui/LineBox';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/formatting/dates';
import { formatNumber } from '@/formatting/numbers';
import { formatFee } from '@/formatting/practice';
import { formatSlotStart } from '@/formatting/slots';
import { capitalize } from '@/formatting/text';
import { useSearchPreferences } from '@/store/searchPreferences';
import { colors, spacing } from '@/theme';
import { describeDistance, type Distance } from '../formatDistance';
import { ProfessionalIdentity } from '../ProfessionalIdentity';
import { sortHealthPlans } from '../sortHealthPlans';
import { Star } from '../Stars';
import { isNearby } from './nearby';

/** From this screen width, two times and the "more" chip fit on one line. */
const TWO_SLOTS_MIN_WIDTH = 375;
const SHOWN_HEALTH_PLAN_COUNT = 2;

/** A weekday alone is unambiguous only within the next six days. */
function formatSlotChip(t: TFunction, { localDate, localTime }: Slot): string {
  const dayCount = differenceInCalendarDays(parseISO(localDate), new Date());
  if (dayCount === 0) return t('booking.search.todayAt', { time: localTime });
  return `${capitalize(formatDate(localDate, dayCount < 7 ? 'weekday' : 'shortDay'))} ${localTime}`;
}

function FactLine({ icon, children }: PropsWithChildren<{ icon: ReactNode }>) {
  return (
    <Row gap="xs" style={styles.factLine}>
      <LineBox variant="small">{icon}</LineBox>
      <Text variant="small" color="textSecondary" style={styles.details}>
        {children}
      </Text>
    </Row>
  );
}

function RatingAndDistance({
  professional,
  distance,
}: {
  professional: NearbyProfessional;
  distance: Distance;
}) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, addressArea, city } = professional;
  const details = [
    ratingAvg === null ? t('booking.search.unrated') : `(${ratingCount})`,
    isNearby(professional) ? addressArea : city,
    describeDistance(t, distance, city),
  ];
  return (
    <FactLine icon={<Star size={16} isFilled={ratingAvg !== null} />}>
      {ratingAvg !== null && <Text variant="smallStrong">{`${formatNumber(ratingAvg, 1)} `}</Text>}
      {details.join(' · ')}
    </FactLine>
  );
}

function FeeAndHealthPlans({ professional }: { professional: NearbyProfessional }) {
  const { feeCents, healthPlans } = professional;
  const chosenPlan = useSearchPreferences(({ healthPlan }) => healthPlan);
  const otherCount = healthPlans.length - SHOWN_HEALTH_PLAN_COUNT;
  const names = sortHealthPlans(healthPlans, chosenPlan)
    .slice(0, SHOWN_HEALTH_PLAN_COUNT)
    .join(', ');
  const details = [
    feeCents !== null && formatFee(feeCents),
    otherCount > 0 ? `${names} +${otherCount}` : names,
  ].filter(Boolean);
  if (details.length === 0) return null;
  return (
    <FactLine icon={<WalletIcon size={16} color={colors.outline} />}>
      {details.join(' · ')}
    </FactLine>
  );
}

interface ProfessionalCardProps {
  professional: NearbyProfessional;
  originCity: string | undefined;
  /** Shows only the name and the registration, which leaves a short screen some map. */
  isCompact?: boolean;
}

/** A search result. Each slot chip opens the booking form. */
export function ProfessionalCard({ professional, originCity, isCompact }: ProfessionalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, distanceKm, nextSlots, isOwnListing } = professional;
  const distance = { distanceKm, originCity };
  const shownSlotCount = useSafeAreaFrame().width >= TWO_SLOTS_MIN_WIDTH ? 2 : 1;
  const [firstSlot] = nextSlots;
  const openDetail = () => navigation.navigate('ProfessionalDetail', { professional, distance });

  if (isCompact) {
    return (
      <Card onPress={openDetail}>
        <ProfessionalIdentity professional={professional} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <ProfessionalIdentity professional={professional} />
        <Column gap="xs">
          <RatingAndDistance professional={professional} distance={distance} />
          <FeeAndHealthPlans professional={professional} />
        </Column>
      </Touchable>
      {isOwnListing ? (
        <Row>
          <Badge tone="accent" label={t('booking.search.ownListing')} />
        </Row>
      ) : firstSlot ? (
        <>
          <Row isWrapping style={styles.slots}>
            {nextSlots.slice(0, shownSlotCount).map((slot) => (
              <Chip
                key={slot.id}
                isSelected
                label={formatSlotChip(t, slot)}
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
  factLine: { alignItems: 'flex-start' },
  details: { flex: 1 },
  slots: { gap: 6 },
});
