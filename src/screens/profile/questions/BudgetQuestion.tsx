import { CoinIcon } from 'phosphor-react-native/src/icons/Coin';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useTranslation } from 'react-i18next';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

const BUDGETS = [
  { value: 'low', icon: CoinIcon },
  { value: 'mid', icon: CoinsIcon },
  { value: 'high', icon: SparkleIcon },
] as const;

export function BudgetQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const options = BUDGETS.map(({ value, icon }) => ({
    value,
    icon,
    title: t(`terms.budget.${value}`),
    description: t(`profile.questions.budget.limits.${value}`),
  }));
  return <SingleChoice control={control} name="budget" options={options} />;
}
