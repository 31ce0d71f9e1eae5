import { useNavigation } from '@react-navigation/native';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { useIsMinor } from '@/api/supervision';
import { SupervisionRow } from '@/components/family/SupervisionRow';
import { ListCard, ListRow } from '@/components/ui/List';

/** What an account can do without a profile. */
export function SetupLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMinor = useIsMinor();
  return (
    <ListCard>
      {isMinor ? (
        <SupervisionRow />
      ) : (
        <ListRow
          icon={UsersThreeIcon}
          title={t('profile.setup.family')}
          onPress={() => navigation.navigate('Family', undefined, { pop: true })}
        />
      )}
      <ListRow
        icon={ExportIcon}
        title={t('profile.links.DataRights')}
        onPress={() => navigation.navigate('DataRights')}
      />
    </ListCard>
  );
}
