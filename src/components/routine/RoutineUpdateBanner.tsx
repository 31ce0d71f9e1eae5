import { useNavigation } from '@react-navigation/native';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { Notice } from '@/components/ui/Notice';

/** Links to the routine's changes. Renders nothing once the user has seen the update. */
export function RoutineUpdateBanner({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!routine.hasUnseenUpdate) return null;

  const changedStepKeys = routine.updates
    .filter((update) => !update.isSeen)
    .flatMap((update) => update.stepChanges)
    .map(({ periods, category }) => `${periods.join()} ${category}`);
  const count = new Set(changedStepKeys).size;
  return (
    <Notice
      icon={SparkleIcon}
      title={t('routine.banner.title')}
      message={count > 0 ? t('routine.banner.changed', { count }) : t('routine.banner.unchanged')}
      onPress={() => navigation.navigate('RoutineChanges')}
    />
  );
}
