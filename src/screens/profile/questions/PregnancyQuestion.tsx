import { BabyIcon } from 'phosphor-react-native/src/icons/Baby';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

export function PregnancyQuestion({ control }: QuestionProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.questions.pregnancy' });
  const options = [
    { value: false, icon: UserIcon, title: t('no'), description: t('noHint') },
    { value: true, icon: BabyIcon, title: t('yes'), description: t('yesHint') },
  ];
  return <SingleChoice control={control} name="isPregnantOrBreastfeeding" options={options} />;
}
