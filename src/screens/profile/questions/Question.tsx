import { useTranslation } from 'react-i18next';
import { PageTitle } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Stack';
import { BudgetQuestion } from './BudgetQuestion';
import { CityQuestion } from './CityQuestion';
import { ClimateQuestion } from './ClimateQuestion';
import { PregnancyQuestion } from './PregnancyQuestion';
import { SensitivitiesQuestion } from './SensitivitiesQuestion';
import { SexQuestion } from './SexQuestion';
import type { QuestionProps } from './types';

const QUESTIONS = {
  budget: BudgetQuestion,
  city: CityQuestion,
  climate: ClimateQuestion,
  sex: SexQuestion,
  sensitivities: SensitivitiesQuestion,
  pregnancy: PregnancyQuestion,
};

export type QuestionKey = keyof typeof QUESTIONS;

/** One question of the profile, the same in the first setup and in a later edit. */
export function Question({ questionKey, control }: QuestionProps & { questionKey: QuestionKey }) {
  const { t } = useTranslation();
  const Choices = QUESTIONS[questionKey];
  return (
    <Column gap="xxl">
      <PageTitle
        title={t(`profile.questions.${questionKey}.title`)}
        description={t(`profile.questions.${questionKey}.description`)}
      />
      <Choices control={control} />
    </Column>
  );
}
