import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useConnectionText } from '@/hooks/useConnectionText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from './Notice';

/** Belongs above cached content. Renders nothing while online. */
export function OfflineBanner() {
  const { banner } = useConnectionText();
  if (useIsOnline()) return null;
  return <Notice tone="neutral" icon={CloudSlashIcon} message={banner} />;
}
