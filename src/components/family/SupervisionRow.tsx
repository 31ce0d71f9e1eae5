import { useNavigation } from '@react-navigation/native';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/List';
import { formatDuration } from '@/formatting/family';
import { useRemainingMinutes } from './useRemainingMinutes';

/** A minor's entry to the controls in force. */
export function SupervisionRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const navigation = useNavigation();
  const remainingMinutes = useRemainingMinutes();
  return (
    <ListRow
      icon={UsersIcon}
      title={t('name')}
      description={
        remainingMinutes
          ? t('rowRemaining', { time: formatDuration(remainingMinutes) })
          : t('rowLinked')
      }
      onPress={() => navigation.navigate('Supervision')}
    />
  );
}
