import { showToast } from '@/store/toast';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that reports the outcome of a list item's action. It uses a toast, because the
 * refreshed list may no longer hold the item, whether the action succeeded or was rejected.
 */
export function useActionToast() {
  const getErrorMessage = useErrorMessage();
  return (action: Promise<unknown>, successMessage: string): Promise<void> =>
    action.then(
      () => showToast(successMessage),
      (error: unknown) => showToast(getErrorMessage(error)),
    );
}
