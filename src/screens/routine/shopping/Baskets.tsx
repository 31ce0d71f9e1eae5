import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { OfferLink, StoreLinksNotice } from '@/components/products/OfferLink';
import { SectionHeader } from '@/components/ui/Headers';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SplitRow } from '@/components/ui/SplitRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { isStale, StalePriceNote } from '../prices';

const BASKET_NAMES = ['cheapestBasket', 'fewestStoresBasket'] as const;

function OfferRow({ offer, productName }: { offer: Schemas['Offer']; productName: string }) {
  return (
    <OfferLink offer={offer}>
      <SplitRow trailing={<Text variant="smallStrong">{formatPrice(offer.priceCents)}</Text>}>
        <Text variant="small">{productName}</Text>
        <StalePriceNote staleAt={offer.staleAt} />
      </SplitRow>
    </OfferLink>
  );
}

/** The products that are needed now, by store: at the lowest prices, or from the fewest stores. */
export function Baskets({ plan }: { plan: Schemas['ShoppingPlan'] }) {
  const { t } = useTranslation();
  const [basketName, setBasketName] = useState<(typeof BASKET_NAMES)[number]>('cheapestBasket');
  const { totalCents, storeCount, offers } = plan[basketName];
  if (offers.length === 0) return null;

  const hasChoice = plan.fewestStoresBasket.storeCount < plan.cheapestBasket.storeCount;
  const extraCents = totalCents - plan.cheapestBasket.totalCents;
  const getProductName = ({ productId }: Schemas['Offer']) =>
    plan.items.find(({ product }) => product.id === productId)?.product.name ?? '';
  return (
    <>
      <SectionHeader title={t('routine.shopping.baskets')} />
      {hasChoice && (
        <SegmentedControl
          options={BASKET_NAMES.map((value) => ({
            value,
            label: t(`routine.shopping.basket.${value}`),
          }))}
          value={basketName}
          onChange={setBasketName}
        />
      )}
      <Column>
        <Row gap="sm" isWrapping style={styles.total}>
          <Text variant="title">{formatPrice(totalCents)}</Text>
          <Text color="textSecondary">
            {t('routine.shopping.storeCount', { count: storeCount })}
          </Text>
        </Row>
        {extraCents > 0 && (
          <Text variant="small" color="textSecondary">
            {t('routine.shopping.extraCost', { price: formatPrice(extraCents) })}
          </Text>
        )}
        {offers.some(({ staleAt }) => isStale(staleAt)) && (
          <Text variant="small" color="warning">
            {t('routine.shopping.someStale')}
          </Text>
        )}
      </Column>
      <StoreLinksNotice />
      {[...new Set(offers.map(({ store }) => store))].map((store) => (
        <SettingsGroup key={store} title={store}>
          {offers
            .filter((offer) => offer.store === store)
            .map((offer) => (
              <OfferRow key={offer.productId} offer={offer} productName={getProductName(offer)} />
            ))}
        </SettingsGroup>
      ))}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('routine.shopping.shipping')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
});
