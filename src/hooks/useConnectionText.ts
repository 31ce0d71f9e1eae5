import { useTranslation } from 'react-i18next';
import { type ConnectionFailure, useConnectionStore } from '@/store/connection';

/** The texts for `failure`, by default the one that put the app offline. */
export function useConnectionText(failure?: ConnectionFailure) {
  const { t } = useTranslation();
  const lastFailure = useConnectionStore((state) => state.lastFailure);
  const cause = failure ?? lastFailure;
  return {
    title: t(cause === 'outage' ? 'common.outageTitle' : 'common.offlineTitle'),
    banner: t(
      cause === 'outage' || cause === 'no_network'
        ? `common.connection.banner.${cause}`
        : 'common.offlineBanner',
    ),
  };
}
