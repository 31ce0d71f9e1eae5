import { useNavigation } from '@react-navigation/native';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { Notice } from '@/components/ui/Notice';

/** Asks a clinic patient to verify a phone. Renders nothing once one is verified. */
export function PhoneStatusNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneStatus = useAccount().data?.phoneStatus ?? 'verified';
  if (phoneStatus === 'verified') return null;
  return (
    <Notice
      tone={phoneStatus === 'displaced' ? 'warning' : 'accent'}
      icon={DeviceMobileIcon}
      title={t(`auth.changePhone.${phoneStatus}.noticeTitle`)}
      message={t(`auth.changePhone.${phoneStatus}.notice`)}
      onPress={() => navigation.navigate('ChangePhone')}
    />
  );
}
