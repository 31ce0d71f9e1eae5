import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GenderFemaleIcon } from 'phosphor-react-native/src/icons/GenderFemale';
import { GenderMaleIcon } from 'phosphor-react-native/src/icons/GenderMale';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

const SEXES = [
  { value: 'female', icon: GenderFemaleIcon },
  { value: 'male', icon: GenderMaleIcon },
  { value: 'other', icon: UserIcon },
  { value: null, icon: EyeSlashIcon },
] as const;

export function SexQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const options = SEXES.map(({ value, icon }) => ({
    value,
    icon,
    title: t(value ? `profile.questions.sex.options.${value}` : 'profile.questions.sex.withheld'),
  }));
  return <SingleChoice control={control} name="sex" options={options} />;
}
