import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { useAdherence } from '@/api/stepLogs';
import { getAnalysisDate } from '@/components/analysis/analysisDates';
import { SectionHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { AdherenceCard } from './AdherenceCard';
import { getPair, type Side } from './analysisPair';
import { AnalysisPicker } from './AnalysisPicker';
import { ComparisonHero } from './ComparisonHero';
import { ConcernMaps } from './ConcernMaps';
import { MetricChangeList } from './MetricChangeList';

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

  return (
    <>
      <OfflineBanner />
      <ComparisonHero
        history={history}
        pair={pair}
        onChangeDate={(side) => setPicker({ side, isOpen: true })}
      />
      <ConcernMaps pair={pair} />
      <MetricChangeList pair={pair} />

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
          history={history}
          excluded={otherAnalysis}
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
