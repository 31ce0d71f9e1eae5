import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { useAdherence } from '@/api/stepLogs';
import { getMetricLabel } from '@/components/analysis/metricPresentation';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  compareAnalyses,
  getMeasuredMetricKeys,
  getMethodDifference,
  getOverallTrend,
} from '@/domain/comparison';
import { getAnalysisDate } from '../analysisDates';
import { getItemAt } from '../getItemAt';
import { AdherenceCard } from './AdherenceCard';
import { AnalysisPicker } from './AnalysisPicker';
import { type AnalysisPair, ComparisonHero, type Side } from './ComparisonHero';
import { MetricChangeList } from './MetricChangeList';

/** The selected analyses in chronological order, or else the first and the latest. */
function getPair(history: Analysis[], selectedIds: string[]): AnalysisPair {
  const selection = history.filter(({ id }) => selectedIds.includes(id));
  const analyses = selection.length === 2 ? selection : history;
  return { before: getItemAt(analyses, -1), after: getItemAt(analyses, 0) };
}

/** Compares two analyses of `history`, which holds at least two, newest first. */
export function Comparison({ history }: { history: Analysis[] }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [picker, setPicker] = useState({ side: 'before' as Side, isOpen: false });
  const closePicker = () => setPicker({ ...picker, isOpen: false });

  const pair = getPair(history, selectedIds);
  const { before, after } = pair;
  const adherenceQuery = useAdherence(getAnalysisDate(before), getAnalysisDate(after));
  const otherAnalysis = picker.side === 'before' ? after : before;
  const changes = compareAnalyses(before, after);
  const methodDifference = getMethodDifference(before, after);
  const uncomparedMetrics = getMeasuredMetricKeys([before, after])
    .filter((key) => !changes.some(({ metricKey }) => metricKey === key))
    .map((key) => getMetricLabel(t, key));

  return (
    <>
      <OfflineBanner />
      <ComparisonHero
        history={history}
        pair={pair}
        trend={getOverallTrend(changes)}
        onChangeDate={(side) => setPicker({ side, isOpen: true })}
      />
      {methodDifference && (
        <Notice tone="warning" message={t(`progress.compare.caveat.${methodDifference}`)} />
      )}

      <SectionHeader title={t('progress.compare.changesTitle')} />
      <MetricChangeList changes={changes} />
      <Text variant="caption" color="textSecondary">
        {t('progress.compare.footnote')}
      </Text>
      {uncomparedMetrics.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('progress.compare.uncompared', { metrics: uncomparedMetrics.join(', ') })}
        </Text>
      )}

      <SectionHeader title={t('progress.adherence.title')} />
      <InlineQueryView query={adherenceQuery} skeletonHeight={96}>
        {(adherence) => <AdherenceCard {...adherence} />}
      </InlineQueryView>

      <Sheet
        isOpen={picker.isOpen}
        title={t(`progress.compare.pickerTitle.${picker.side}`)}
        onClose={closePicker}
      >
        <AnalysisPicker
          key={picker.side}
          analyses={history.filter((analysis) => analysis !== otherAnalysis)}
          selected={pair[picker.side]}
          onSelect={({ id }) => {
            setSelectedIds([id, otherAnalysis.id]);
            closePicker();
          }}
        />
      </Sheet>
    </>
  );
}
