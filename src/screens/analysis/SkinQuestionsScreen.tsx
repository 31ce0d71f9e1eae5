import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { SkinQuestionsStep } from './questions/SkinQuestionsStep';

export function SkinQuestionsScreen({ navigation, route }: RootScreenProps<'SkinQuestions'>) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  if (!account) return null;

  const closeScreen = (hasChanges: boolean) => {
    if (hasChanges) showToast(t('profile.saved'));
    navigation.goBack();
  };
  return (
    <SkinQuestionsStep account={account} traitKey={route.params?.traitKey} onSaved={closeScreen} />
  );
}
