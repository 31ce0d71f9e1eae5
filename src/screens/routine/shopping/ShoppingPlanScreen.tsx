import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { routineKeys } from '@/api/routine';
import { useShoppingPlan } from '@/api/routineSuggestions';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { isStale } from '../prices';
import { RoutineSkeleton } from '../RoutineSkeleton';
import { Baskets } from './Baskets';
import { CheaperSwap } from './CheaperSwap';
import { ShoppingItemRow } from './ShoppingItemRow';

type ShoppingPlan = Schemas['ShoppingPlan'];

function MonthlyCost({
  plan: { monthlyCostCents, finalMonthlyCostCents, items },
}: {
  plan: ShoppingPlan;
}) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onDarkAccent">
          {t('routine.shopping.monthly')}
        </Text>
        <Text variant="title" color="onDark">
          {formatPrice(monthlyCostCents)}
        </Text>
        {finalMonthlyCostCents > monthlyCostCents && (
          <Text variant="smallStrong" color="onDark">
            {t('routine.shopping.finalMonthly', { price: formatPrice(finalMonthlyCostCents) })}
          </Text>
        )}
        <Text variant="caption" color="onDarkSecondary">
          {t('routine.shopping.method')}
        </Text>
      </Column>
      {items.some(({ product }) => isStale(product.lowestPriceStaleAt)) && (
        <Row>
          <Badge tone="onDarkWarning" label={t('routine.shopping.someStale')} />
        </Row>
      )}
    </HeroCard>
  );
}

function ItemList({ title, items }: { title: string; items: ShoppingPlan['items'] }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {items.map((item, index) => (
          <ShoppingItemRow
            key={item.product.id}
            item={item}
            isFirst={index === 0 && !item.startDate && items.length > 1}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ShoppingPlanScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<BackHeader title={t('routine.shopping.title')} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: routineKeys.all })}
    >
      <QueryView query={useShoppingPlan()} skeleton={<RoutineSkeleton />}>
        {(plan) =>
          plan.items.length === 0 ? (
            <EmptyState
              subject="shopping"
              title={t('routine.shopping.emptyTitle')}
              message={t('routine.shopping.emptyMessage')}
            />
          ) : (
            <>
              <OfflineBanner />
              <MonthlyCost plan={plan} />
              <ShiftGuard itemKeys={plan.items.map(({ product }) => product.id)} gap="lg">
                <ItemList
                  title={t('routine.shopping.now')}
                  items={plan.items.filter(({ startDate }) => !startDate)}
                />
                <ItemList
                  title={t('routine.shopping.later')}
                  items={plan.items.filter(({ startDate }) => startDate)}
                />
              </ShiftGuard>
              <CheaperSwap />
              <Baskets plan={plan} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
