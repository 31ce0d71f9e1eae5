import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { useSkinTraits } from '@/components/analysis/useSkinTraits';
import { Notice } from '@/components/ui/Notice';
import { formatTone } from '@/formatting/numbers';

/** The hero shows the current type and tone, so this keeps those that the analysis stored. */
export function OlderAnalysisNotice({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const { skinType, tone } = useSkinTraits(analysis);
  const sentences: string[] = [t('analysis.result.olderAnalysis')];
  if (skinType !== analysis.skinType || tone !== analysis.tone) {
    sentences.push(
      t('analysis.result.earlierTraits', {
        skinType: t(`terms.skinTypePhrase.${analysis.skinType}`),
        tone: formatTone(analysis.tone),
      }),
    );
  }
  return <Notice tone="neutral" icon={ClockCounterClockwiseIcon} message={sentences.join(' ')} />;
}
