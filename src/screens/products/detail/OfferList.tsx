import { differenceInYears } from 'date-fns/differenceInYears';
import { isPast } from 'date-fns/isPast';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { OfferLink, StoreLinksNotice } from '@/components/products/OfferLink';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { SplitRow } from '@/components/ui/SplitRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPrice } from '@/formatting/numbers';

type Offer = Schemas['Offer'];

function formatCheckDate(t: TFunction, checkedAt: string): string {
  if (isToday(checkedAt)) return t('products.offers.checkedToday');
  if (isYesterday(checkedAt)) return t('products.offers.checkedYesterday');
  const date = formatDate(
    checkedAt,
    differenceInYears(new Date(), checkedAt) === 0 ? 'shortDay' : 'full',
  );
  return t('products.offers.checkedOn', { date });
}

function OfferRow({ offer, isLowest }: { offer: Offer; isLowest: boolean }) {
  const { t } = useTranslation();
  const isStale = offer.isStale || isPast(offer.staleAt);

  return (
    <OfferLink offer={offer}>
      <SplitRow trailing={<Text variant="price">{formatPrice(offer.priceCents)}</Text>}>
        <Text variant="cardTitle">{offer.store}</Text>
        <Text variant="caption" color="textSecondary">
          {formatCheckDate(t, offer.checkedAt)}
        </Text>
      </SplitRow>
      {(isLowest || isStale) && (
        <Row isWrapping gap="xs" style={styles.badges}>
          {isLowest && <Badge tone="success" label={t('products.offers.lowest')} />}
          {isStale && <Badge tone="warning" label={t('products.offers.stale')} />}
        </Row>
      )}
    </OfferLink>
  );
}

/** `offers` are ordered cheapest first. */
export function OfferList({ offers }: { offers: Offer[] }) {
  const { t } = useTranslation();
  const lowestPriceCents = offers[0]?.priceCents;
  const hasPriceDifference = lowestPriceCents !== offers.at(-1)?.priceCents;

  return (
    <Column gap="md">
      <SectionHeader title={t('products.offers.title')} />
      <ListCard>
        {offers.map((offer) => (
          <OfferRow
            key={offer.store}
            offer={offer}
            isLowest={hasPriceDifference && offer.priceCents === lowestPriceCents}
          />
        ))}
        {offers.length === 0 && (
          <ListRow
            icon={StorefrontIcon}
            title={t('products.noOffer')}
            description={t('products.offers.none')}
          />
        )}
      </ListCard>
      {offers.length > 0 && <StoreLinksNotice />}
      {offers.length > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('products.offers.footnote')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: 6 } });
