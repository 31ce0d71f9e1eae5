import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { showToast } from '@/store/toast';

/** The only way in which the app opens a store's page. */
export function useOpenOffer() {
  const { t } = useTranslation();
  return (offer: Pick<Schemas['Offer'], 'url'>) =>
    openBrowserAsync(offer.url).catch(() => showToast(t('products.offers.openFailed')));
}
