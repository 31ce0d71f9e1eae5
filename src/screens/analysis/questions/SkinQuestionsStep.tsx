import { useState } from 'react';
import type { Account } from '@/api/account';
import { useUpdateProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import type { TraitKey } from '@/components/analysis/result/TraitTiles';
import type { SkinTraits } from '@/components/analysis/useSkinTraits';
import { ALL_QUESTIONS, SKIN_TYPE_QUESTIONS, type SkinAnswers } from './skinQuestions';
import { SkinQuestionsForm } from './SkinQuestionsForm';
import { TraitReview } from './TraitReview';

const TRAIT_QUESTIONS = { tone: ['tone' as const], skinType: SKIN_TYPE_QUESTIONS };

const ERASURES = {
  tone: { toneOverride: null, skinAnswers: { tone: null } },
  skinType: {
    skinTypeOverride: null,
    skinAnswers: { afterWashing: null, midday: null, stinging: null },
  },
};

/** Undefined while either trait is missing or is only a photo's guess. */
function getKnownTraits({ skin }: Account): SkinTraits | undefined {
  const { skinType, skinTypeSource, tone, toneSource } = skin;
  if (!skinType || !skinTypeSource || !tone || !toneSource) return undefined;
  const hasGuess = skinTypeSource === 'photo' || toneSource === 'photo';
  return hasGuess ? undefined : { skinType, skinTypeSource, tone, toneSource };
}

interface SkinQuestionsStepProps {
  account: Account;
  /** Asks only about this trait, which does not count as the periodic offer. */
  traitKey?: TraitKey;
  onSaved?: (hasChanges: boolean) => void;
}

/** Asks the skin questions and saves the answers. */
export function SkinQuestionsStep({ account, traitKey, onSaved }: SkinQuestionsStepProps) {
  const updateProfile = useUpdateProfile();
  const [reviewedTraits, setReviewedTraits] = useState(() =>
    traitKey ? undefined : getKnownTraits(account),
  );
  const request = { isSaving: updateProfile.isPending, error: updateProfile.error };

  const saveChanges = (changes: Schemas['ProfileChanges'] = {}) => {
    const hasChanges = Object.values(changes.skinAnswers ?? {}).some(
      (value) => value !== undefined,
    );
    updateProfile.mutate(changes, { onSuccess: () => onSaved?.(hasChanges) });
  };
  const saveAnswers = (skinAnswers: SkinAnswers) =>
    saveChanges({ skinAnswers, hasSeenSkinQuestions: traitKey ? undefined : true });

  if (reviewedTraits) {
    return (
      <TraitReview
        traits={reviewedTraits}
        {...request}
        onKeep={() => saveAnswers({})}
        onAnswer={() => setReviewedTraits(undefined)}
      />
    );
  }
  const { skin, profile } = account;
  const eraseAnswers =
    traitKey && skin[`${traitKey}Source`] === 'answers'
      ? () => saveChanges(ERASURES[traitKey])
      : undefined;
  return (
    <SkinQuestionsForm
      questionKeys={traitKey ? TRAIT_QUESTIONS[traitKey] : ALL_QUESTIONS}
      savedAnswers={{
        ...profile?.skinAnswers,
        tone: skin.toneSource === 'photo' ? null : skin.tone,
      }}
      {...request}
      onSubmit={saveAnswers}
      onRetry={() => saveChanges(updateProfile.variables)}
      onErase={eraseAnswers}
    />
  );
}
