import { useNavigation } from '@react-navigation/native';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { ListCard, ListRow } from '@/components/ui/List';

/** Offers profile setup to an account that has skipped it. Renders nothing with a profile. */
export function ProfileSetupCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.ownSkin' });
  const navigation = useNavigation();
  if (useAccount().data?.profile) return null;
  return (
    <ListCard>
      <ListRow
        icon={ScanSmileyIcon}
        title={t('title')}
        description={t('description')}
        onPress={() => navigation.navigate('ProfileSetup', undefined, { pop: true })}
      />
    </ListCard>
  );
}
