import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { type Analysis, type Concern, useAnalysisHistory } from '@/api/analysis';
import { formatZones } from '@/components/analysis/result/formatZones';
import { Notice } from '@/components/ui/Notice';
import { ADULT_AGE } from '@/domain/age';
import { formatList } from '@/formatting/lists';
import { formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';

/** Shows a notice if the routine uses a newer analysis or an override instead of `analysis`. */
export function RoutineBasisNotices({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const latestAnalysis = useAnalysisHistory().data?.[0];
  const { skinTypeOverride, toneOverride } = useAccount().data?.profile ?? {};

  const corrections: string[] = [];
  if (skinTypeOverride && skinTypeOverride !== analysis.skinType) {
    corrections.push(t(`terms.skinTypePhrase.${skinTypeOverride}`));
  }
  if (toneOverride && toneOverride !== analysis.tone) {
    corrections.push(t('analysis.result.tonePhrase', { tone: formatTone(toneOverride) }));
  }

  return (
    <>
      {latestAnalysis && latestAnalysis.createdAt > analysis.createdAt && (
        <Notice
          tone="neutral"
          icon={ClockCounterClockwiseIcon}
          message={t('analysis.result.olderAnalysis')}
        />
      )}
      {corrections.length > 0 && (
        <Notice
          icon={PencilSimpleIcon}
          message={t('analysis.result.corrected', { corrections: formatList(t, corrections) })}
        />
      )}
    </>
  );
}

/** Lists the zones and concerns that `analysis` did not measure. */
export function CoverageNotices({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const isAdult = (useAccount().data?.age ?? 0) >= ADULT_AGE;
  const unmeasuredNames = (Object.keys(analysis.severities) as Concern['key'][])
    .filter((key) => analysis.severities[key] === null && (isAdult || key !== 'wrinkles'))
    .map((key) => t(`terms.concern.${key}`).toLowerCase());

  return (
    <>
      {analysis.coveredZones.length > 0 && (
        <Notice
          tone="neutral"
          icon={EyeSlashIcon}
          title={t('analysis.result.coveredTitle')}
          message={t('analysis.result.coveredMessage', {
            zones: formatZones(t, analysis.coveredZones),
          })}
        />
      )}
      {unmeasuredNames.length > 0 && (
        <Notice
          tone="neutral"
          title={t('analysis.result.unmeasuredTitle')}
          message={`${capitalize(formatList(t, unmeasuredNames))}.`}
        />
      )}
    </>
  );
}
