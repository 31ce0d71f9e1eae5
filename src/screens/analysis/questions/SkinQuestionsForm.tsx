import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StepProgress } from '@/components/ui/StepProgress';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SkinQuestion } from './SkinQuestion';
import type { SkinAnswers, SkinQuestionKey } from './skinQuestions';

/** Shows the selection, and keeps a double tap from also answering the next question. */
const ADVANCE_DELAY_MS = 350;

interface SkinQuestionsFormProps {
  questionKeys: SkinQuestionKey[];
  savedAnswers: SkinAnswers;
  isSaving: boolean;
  error: unknown;
  /** Receives only the questions that the user answered now. */
  onSubmit: (answers: SkinAnswers) => void;
  /** Omit it where there is no saved answer to erase. */
  onErase?: () => void;
  onRetry: () => void;
}

/** One question a screen. A tap answers it and opens the next. */
export function SkinQuestionsForm({
  questionKeys,
  savedAnswers,
  isSaving,
  error,
  onSubmit,
  onErase,
  onRetry,
}: SkinQuestionsFormProps) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<SkinAnswers>({});
  const [index, setIndex] = useState(0);
  const [isAdvancing, setIsAdvancing] = useState(false);
  const questionKey = questionKeys[index] ?? 'tone';
  const isLast = index === questionKeys.length - 1;

  const advance = useEffectEvent(() => {
    setIsAdvancing(false);
    if (isLast) onSubmit(answers);
    else setIndex(index + 1);
  });
  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(advance, ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing]);

  const answerQuestion = (answer: SkinAnswers) => {
    if (isSaving) return;
    setAnswers({ ...answers, ...answer });
    setIsAdvancing(true);
  };
  const openPrevious =
    index > 0
      ? () => {
          setIsAdvancing(false);
          setIndex(index - 1);
        }
      : undefined;
  useAndroidBack(openPrevious);
  useAnnouncement(t(`analysis.questions.${questionKey}.title`).replaceAll('*', ''));

  const hasFailed = Boolean(error) && !isSaving;
  return (
    <Screen
      key={questionKey}
      header={
        <BackHeader onBack={openPrevious}>
          {questionKeys.length > 1 && (
            <>
              <StepProgress number={index + 1} total={questionKeys.length} />
              <Button
                variant="link"
                isCompact
                label={t('analysis.questions.skipAll')}
                accessibilityLabel={t('analysis.questions.skipAllLabel')}
                onPress={() => onSubmit(answers)}
              />
            </>
          )}
        </BackHeader>
      }
      footer={
        hasFailed ? (
          <>
            <ErrorNotice error={error} />
            <Button label={t('common.retry')} onPress={onRetry} />
          </>
        ) : (
          <Button
            variant="link"
            isCompact
            isLoading={isSaving}
            label={t(isSaving ? 'analysis.questions.saving' : 'analysis.questions.skip')}
            onPress={() => answerQuestion({ [questionKey]: undefined })}
          />
        )
      }
    >
      <SkinQuestion
        questionKey={questionKey}
        answers={{ ...savedAnswers, ...answers }}
        onAnswer={answerQuestion}
      />
      {onErase && index === 0 && (
        <Button variant="link" isCompact label={t('analysis.questions.erase')} onPress={onErase} />
      )}
    </Screen>
  );
}
