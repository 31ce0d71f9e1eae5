import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { type StepKey, useSwapProduct } from '@/api/routine';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/store/toast';

/** Swaps a step's product, and shows the outcome in a toast. */
export function useProductSwap(onSwapped?: () => void) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const swapMutation = useSwapProduct();

  // `mutateAsync` settles even if the sheet that started the swap has closed.
  async function swapProduct({ period, category }: StepKey, productId: string) {
    try {
      await swapMutation.mutateAsync({ period, category, productId });
      haptics.play('selection');
      showToast(t('routine.swap.done'));
      onSwapped?.();
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {
    swapProduct,
    savingProductId: swapMutation.isPending ? swapMutation.variables.productId : undefined,
  };
}
