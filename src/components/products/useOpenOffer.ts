import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useControls } from '@/api/supervision';
import type { Schemas } from '@/api/types';
import { showToast } from '@/store/toast';

/**
 * The only way in which the app opens a store's page. Returns `undefined` while a minor's store links
 * are off, also for an offer that was cached with its address.
 */
export function useOpenOffer({ url }: Pick<Schemas['Offer'], 'url'>) {
  const { t } = useTranslation();
  const { areStoreLinksAllowed } = useControls();
  if (url === null || !areStoreLinksAllowed) return undefined;
  return () => openBrowserAsync(url).catch(() => showToast(t('products.offers.openFailed')));
}
