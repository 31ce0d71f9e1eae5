import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import type { Professional } from '@/api/professionals';
import { ListRow } from '@/components/ui/List';
import { formatArea } from '@/formatting/practice';
import { PhoneRow } from './PhoneRow';

/** The rows with a practice's address and phone. */
export function PracticeContact({ professional }: { professional: Professional }) {
  const { t } = useTranslation();
  const { streetAddress, practicePhone, addressArea, city } = professional;
  return (
    <>
      <ListRow
        icon={MapPinIcon}
        title={streetAddress ?? addressArea}
        description={streetAddress ? formatArea(professional) : city}
      />
      {practicePhone && <PhoneRow phone={practicePhone} description={t('booking.practice.call')} />}
    </>
  );
}
