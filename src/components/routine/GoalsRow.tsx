import { useNavigation } from '@react-navigation/native';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { ListRow } from '@/components/ui/List';

/** The user's goals, as a settings row that opens the goal question. */
export function GoalsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goals = useAccount().data?.profile?.goals ?? [];
  const description = goals.map((goal) => t(`routine.setup.goals.option.${goal}`)).join(' · ');
  return (
    <ListRow
      icon={TargetIcon}
      title={t('routine.setup.goals.name')}
      description={description || t('routine.setup.goals.none')}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
