import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StepProgress } from '@/components/ui/StepProgress';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { Question, type QuestionKey } from './questions/Question';
import type { ProfileAnswers } from './questions/types';

const COMMON_STEPS: QuestionKey[] = ['budget', 'city', 'sex', 'sensitivities'];

/** The budget is the one answer without a default. */
const DEFAULT_ANSWERS: Omit<ProfileAnswers, 'budget'> = {
  city: null,
  climate: 'temperate',
  sex: null,
  sensitivities: [],
  isPregnantOrBreastfeeding: false,
};

interface ProfileSetupFormProps {
  isAdult: boolean;
  isSaving: boolean;
  error: unknown;
  onSubmit: (answers: ProfileAnswers) => void;
  /** Called by the back button of the first step. */
  onExit: () => void;
  firstStepLinks: ReactNode;
}

export function ProfileSetupForm({
  isAdult,
  isSaving,
  error,
  onSubmit,
  onExit,
  firstStepLinks,
}: ProfileSetupFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ProfileAnswers>({ defaultValues: DEFAULT_ANSWERS });
  const { budget, city, sex } = useWatch({ control });
  const [stepIndex, setStepIndex] = useState(0);

  const hasPregnancyStep = isAdult && sex !== 'male';
  const steps: QuestionKey[] = hasPregnancyStep ? [...COMMON_STEPS, 'pregnancy'] : COMMON_STEPS;
  const step = steps[stepIndex] ?? 'budget';
  const isLastStep = stepIndex === steps.length - 1;
  const isSkippingCity = step === 'city' && !city;

  const openPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBack(openPreviousStep);

  const submitAnswers = handleSubmit((answers) =>
    onSubmit({
      ...answers,
      climate: answers.city === null ? DEFAULT_ANSWERS.climate : answers.climate,
      isPregnantOrBreastfeeding: hasPregnancyStep && answers.isPregnantOrBreastfeeding,
    }),
  );

  // A new key resets the scroll offset on each step, and after a selection in the city list.
  return (
    <Screen
      key={`${step}:${city}`}
      hasSuggestions={step === 'city'}
      header={
        <BackHeader onBack={openPreviousStep ?? onExit}>
          <StepProgress number={stepIndex + 1} total={steps.length} />
        </BackHeader>
      }
      footer={
        isLastStep ? (
          <>
            <ErrorNotice error={error} />
            <Button
              label={t('profile.setup.finish')}
              isLoading={isSaving}
              onPress={submitAnswers}
            />
          </>
        ) : (
          <Button
            variant={isSkippingCity ? 'secondary' : 'primary'}
            label={t(isSkippingCity ? 'profile.setup.skipCity' : 'common.continue')}
            isDisabled={budget === undefined}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        )
      }
    >
      <Question questionKey={step} control={control} />
      {stepIndex === 0 && firstStepLinks}
    </Screen>
  );
}
