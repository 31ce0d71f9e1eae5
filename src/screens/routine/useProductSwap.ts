import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { type StepKey, useSwapProduct } from '@/api/routine';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/store/toast';

/** Swaps a step's product, and tells the user how it went. */
export function useProductSwap(onSwapped?: () => void) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const swap = useSwapProduct();

  // `mutateAsync` settles even if the sheet that started the swap has closed.
  async function swapProduct({ period, category }: StepKey, productId: string) {
    try {
      await swap.mutateAsync({ period, category, productId });
      haptics.play('selection');
      showToast(t('routine.swap.done'));
      onSwapped?.();
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return { swapProduct, savingProductId: swap.isPending ? swap.variables.productId : undefined };
}
