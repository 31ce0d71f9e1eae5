import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { SharedAnalysis } from '@/api/professionalArea';
import { describeChange, getMetricLabel } from '@/components/analysis/metricPresentation';
import { ScoreRow } from '@/components/analysis/ScoreRow';
import { ListCard } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { compareMetric, isConcernKey, listScores, type MetricKey } from '@/domain/comparison';
import { formatDate } from '@/formatting/dates';
import { FactRow } from './FactRow';

/** The change since the oldest analysis that the metric can be compared with. */
function describeTrend(
  t: TFunction,
  { context, unconfirmedConcerns }: SharedAnalysis,
  key: MetricKey,
) {
  if (isConcernKey(key) && unconfirmedConcerns.includes(key)) {
    return t('booking.professionalArea.analysis.unconfirmed');
  }
  const [latest, ...earlierAnalyses] = context?.analyses ?? [];
  for (const earlier of earlierAnalyses.reverse()) {
    const change = latest && compareMetric(earlier, latest, key);
    if (!change) continue;
    const texts = {
      change: describeChange(t, change),
      date: formatDate(earlier.createdAt, 'full'),
    };
    return t('booking.professionalArea.analysis.trend', texts);
  }
  return undefined;
}

export function SharedScores({ analysis }: { analysis: SharedAnalysis }) {
  const { t } = useTranslation();
  const { source, createdAt, hiddenScores, context } = analysis;
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t(`booking.professionalArea.analysis.method.${source}`, {
          date: formatDate(createdAt, 'full'),
        })}
        {context?.analyses.length === 1 && ` ${t('booking.professionalArea.analysis.noTrend')}`}
      </Text>
      <ListCard>
        {listScores(analysis).map((score) => (
          <ScoreRow
            key={score.metricKey}
            {...score}
            note={describeTrend(t, analysis, score.metricKey)}
          />
        ))}
        {hiddenScores.map(({ key, reason }) => (
          <FactRow
            key={key}
            label={getMetricLabel(t, key)}
            value={t('booking.professionalArea.analysis.notMeasured')}
            note={t(`analysis.result.hidden.reasons.${reason}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
