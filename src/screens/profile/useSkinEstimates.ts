import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAnalysisHistory } from '@/api/analysis';
import { formatTone } from '@/formatting/numbers';

export function formatToneLabel(t: TFunction, tone: number): string {
  return t('profile.questions.tone.label', { numeral: formatTone(tone) });
}

/** Returns the labels of the latest analysis's skin type and tone. */
export function useSkinEstimates(): { skinType: string; tone: string } {
  const { t } = useTranslation();
  const analysis = useAnalysisHistory().data?.[0];
  if (!analysis) {
    return { skinType: t('profile.estimate.pending'), tone: t('profile.estimate.pending') };
  }
  return {
    skinType: t('profile.estimate.latest', { value: t(`terms.skinType.${analysis.skinType}`) }),
    tone: t('profile.estimate.latest', { value: formatToneLabel(t, analysis.tone) }),
  };
}
