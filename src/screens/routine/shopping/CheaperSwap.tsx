import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useTranslation } from 'react-i18next';
import { useRoutine } from '@/api/routine';
import { useSwapProduct } from '@/api/routineEdits';
import { getProductName } from '@/components/routine/describeStep';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { getAllSteps } from '@/domain/schedule';
import { formatPrice } from '@/formatting/numbers';
import { useActionToast } from '@/hooks/useActionToast';
import { StalePriceNote } from '../prices';

/** The one swap that saves most. Renders nothing without one. */
export function CheaperSwap() {
  const { t } = useTranslation();
  const routine = useRoutine().data;
  const swapProduct = useSwapProduct();
  const reportOutcome = useActionToast();
  if (!routine?.cheaperAlternative) return null;

  const { period, category, product, savingCents } = routine.cheaperAlternative;
  const step = getAllSteps(routine).find(
    (other) => other.period === period && other.category === category,
  );
  const names = {
    product: `${product.name} (${product.brand})`,
    current: step ? getProductName(t, step) : '',
  };
  return (
    <ShiftGuard itemKeys={[product.id]}>
      <ActionCard
        icon={TagIcon}
        tone="success"
        title={t('routine.shopping.savingTitle', { saving: formatPrice(savingCents) })}
        body={t('routine.shopping.savingMessage', names)}
      >
        <StalePriceNote staleAt={product.lowestPriceStaleAt} />
        <Button
          variant="secondary"
          isCompact
          label={t('routine.shopping.useCheaper')}
          isLoading={swapProduct.isPending}
          onPress={() =>
            reportOutcome(
              swapProduct.mutateAsync({ period, category, productId: product.id }),
              t('routine.swap.done'),
            )
          }
        />
      </ActionCard>
    </ShiftGuard>
  );
}
