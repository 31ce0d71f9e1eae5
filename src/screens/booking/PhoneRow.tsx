import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '@/components/ui/List';
import { formatPhone } from '@/formatting/phone';
import { showToast } from '@/store/toast';

/** A 0800 or 4004 number has no area code, and does not connect with the country code. */
function getDialedNumber(e164Phone: string): string {
  const text = formatPhone(e164Phone);
  return text.startsWith('(') ? e164Phone : text.replace(/[^+\d]/g, '');
}

/** A list row that calls `phone`, an E.164 number. */
export function PhoneRow({ phone, description }: { phone: string; description: string }) {
  const { t } = useTranslation();
  const callPhone = () =>
    Linking.openURL(`tel:${getDialedNumber(phone)}`).catch(() =>
      showToast(t('booking.practice.callFailed')),
    );
  return (
    <ListRow
      icon={PhoneIcon}
      title={formatPhone(phone)}
      description={description}
      onPress={callPhone}
    />
  );
}
