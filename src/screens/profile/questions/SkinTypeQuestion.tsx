import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';
import { useSkinEstimates } from '../useSkinEstimates';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

const SKIN_TYPES = ['dry', 'normal', 'combination', 'oily', 'sensitive'] as const;

export function SkinTypeQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const estimate = useSkinEstimates().skinType;
  const options = [
    { value: null, icon: CameraIcon, title: t('profile.estimate.use'), description: estimate },
    ...SKIN_TYPES.map((value) => ({
      value,
      title: t(`terms.skinType.${value}`),
      description: t(`profile.questions.skinType.hints.${value}`),
    })),
  ];
  return <SingleChoice control={control} name="skinTypeOverride" options={options} />;
}
