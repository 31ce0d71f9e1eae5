import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/Headers';
import type { RootScreenProps } from '@/navigation/types';
import { GoalsStep } from './GoalsStep';

export function GoalsScreen({ navigation }: RootScreenProps<'Goals'>) {
  const { t } = useTranslation();
  return (
    <GoalsStep
      header={<BackHeader />}
      submitLabel={t('common.save')}
      onDone={() => navigation.goBack()}
    />
  );
}
