import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { formatDistance } from '../formatDistance';
import { NEARBY_RADIUS_KM } from './nearby';

export function NobodyNearbyNotice() {
  const { t } = useTranslation();
  const message = t('booking.search.nobodyNearby', { radius: formatDistance(NEARBY_RADIUS_KM) });
  return <Notice tone="warning" icon={MapPinIcon} message={message} />;
}
