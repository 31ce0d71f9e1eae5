import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from './Notice';

/** Belongs above cached content. Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice tone="neutral" icon={CloudSlashIcon} message={t('common.offlineBanner')} />;
}
