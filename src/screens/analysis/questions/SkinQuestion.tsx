import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ToneSwatch } from '@/components/analysis/ToneSwatch';
import { PageTitle } from '@/components/ui/Headers';
import { OptionCard } from '@/components/ui/OptionCard';
import { Column } from '@/components/ui/Stack';
import { sizes } from '@/theme';
import { OPTION_ICONS, type SkinAnswers, type SkinQuestionKey, TONES } from './skinQuestions';

type OptionText = { title: string; description: string };

function listOptions(t: TFunction, questionKey: SkinQuestionKey) {
  const texts: Record<string, OptionText> = t(`analysis.questions.${questionKey}.options`, {
    returnObjects: true,
  });
  if (questionKey === 'tone') {
    return TONES.map((value) => ({
      value,
      text: texts[`tone${value}`],
      leading: <ToneSwatch tone={value} size={sizes.touchTarget} />,
    }));
  }
  return Object.entries(OPTION_ICONS[questionKey]).map(([value, icon]) => ({
    value,
    text: texts[value],
    icon,
  }));
}

interface SkinQuestionProps {
  questionKey: SkinQuestionKey;
  answers: SkinAnswers;
  onAnswer: (answer: SkinAnswers) => void;
}

export function SkinQuestion({ questionKey, answers, onAnswer }: SkinQuestionProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xl">
      <PageTitle
        title={t(`analysis.questions.${questionKey}.title`)}
        description={t(`analysis.questions.${questionKey}.description`)}
      />
      <Column role="radiogroup" gap="sm">
        {listOptions(t, questionKey).map(
          ({ value, text, ...picture }) =>
            text && (
              <OptionCard
                key={value}
                {...text}
                {...picture}
                isSelected={answers[questionKey] === value}
                onPress={() => onAnswer({ [questionKey]: value })}
              />
            ),
        )}
      </Column>
    </Column>
  );
}
