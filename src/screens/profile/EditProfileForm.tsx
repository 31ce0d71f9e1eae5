import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { getProfileChanges } from './getProfileChanges';
import { Question, type QuestionKey } from './questions/Question';
import type { ProfileAnswers } from './questions/types';

interface EditProfileFormProps {
  questionKey: QuestionKey;
  savedAnswers: ProfileAnswers;
  isSaving: boolean;
  error: unknown;
  onSubmit: (changes: Schemas['ProfileChanges']) => void;
}

export function EditProfileForm({
  questionKey,
  savedAnswers,
  isSaving,
  error,
  onSubmit,
}: EditProfileFormProps) {
  const { t } = useTranslation();
  const [shownAnswers] = useState(savedAnswers);
  const { control, handleSubmit } = useForm({ defaultValues: shownAnswers });
  const city = useWatch({ control, name: 'city' });
  const isRemovingCity = questionKey === 'city' && city === null;

  // A new key resets the scroll offset after a selection in the long city list.
  return (
    <Screen
      key={city}
      hasSuggestions={questionKey === 'city'}
      header={<BackHeader />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant={isRemovingCity ? 'secondary' : 'primary'}
            label={t(isRemovingCity ? 'profile.questions.city.saveWithoutCity' : 'common.save')}
            isLoading={isSaving}
            onPress={handleSubmit((answers) =>
              onSubmit(getProfileChanges(questionKey, shownAnswers, answers)),
            )}
          />
        </>
      }
    >
      <Question questionKey={questionKey} control={control} />
    </Screen>
  );
}
