import { useTranslation } from 'react-i18next';
import { useAddStep } from '@/api/routineEdits';
import { useGentlerProducts } from '@/api/routineSuggestions';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPrice } from '@/formatting/numbers';
import { StalePriceNote } from '../prices';
import { ProductRow } from '../ProductRow';

const SKELETON_HEIGHT = 160;

/** The replacements for the paused product `productId`. */
export function GentlerProducts({
  productId,
  onPlaced,
}: {
  productId: string;
  onPlaced: () => void;
}) {
  const { t } = useTranslation();
  const query = useGentlerProducts(productId);
  const addStep = useAddStep();

  return (
    <>
      <SectionHeader title={t('routine.irritation.gentlerTitle')} />
      <InlineQueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
        {(options) =>
          options.length === 0 ? (
            <Notice tone="neutral" message={t('routine.irritation.noGentler')} />
          ) : (
            <ListCard>
              {options.map(({ product, placement: { periods, startDate } }) => (
                <ProductRow
                  key={product.id}
                  image={{ category: product.category, product, ownedProduct: null }}
                  name={product.name}
                  note={`${product.brand} · ${formatPrice(product.lowestPriceCents ?? 0)}`}
                  trailing={
                    <Button
                      variant="secondary"
                      isCompact
                      label={t('routine.irritation.useGentler')}
                      accessibilityLabel={t('routine.irritation.useGentlerProduct', {
                        product: product.name,
                      })}
                      isLoading={addStep.isPending && addStep.variables?.productId === product.id}
                      onPress={() =>
                        addStep.mutate({ productId: product.id, periods }, { onSuccess: onPlaced })
                      }
                    />
                  }
                >
                  <StalePriceNote staleAt={product.lowestPriceStaleAt} />
                  {startDate && (
                    <Text variant="caption" color="accent">
                      {t('routine.upcoming.startsOn', { date: formatDate(startDate, 'day') })}
                    </Text>
                  )}
                </ProductRow>
              ))}
            </ListCard>
          )
        }
      </InlineQueryView>
      <ErrorNotice error={addStep.error} />
    </>
  );
}
