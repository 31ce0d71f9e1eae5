import type { Control } from 'react-hook-form';
import type { Profile } from '@/api/account';

export type ProfileAnswers = Pick<
  Profile,
  'budget' | 'city' | 'climate' | 'sex' | 'sensitivities' | 'isPregnantOrBreastfeeding'
>;

export interface QuestionProps {
  control: Control<ProfileAnswers>;
}
