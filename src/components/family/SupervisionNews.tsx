import { useNavigation } from '@react-navigation/native';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { useSupervision } from '@/api/supervision';
import { Notice } from '@/components/ui/Notice';
import { describeEvent } from './describeEvent';

/** The guardian's latest act that the minor has not seen. An export comes before any other. */
export function SupervisionNews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const news = useSupervision().data?.events.filter(({ isNew }) => isNew) ?? [];
  const event = news.find(({ kind }) => kind === 'data_exported') ?? news[0];
  if (!event) return null;
  return (
    <Notice
      icon={UsersIcon}
      title={t('family.supervision.name')}
      message={describeEvent(t, event)}
      onPress={() => navigation.navigate('Supervision')}
    />
  );
}
