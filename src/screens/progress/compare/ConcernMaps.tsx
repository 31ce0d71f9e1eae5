import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Concern } from '@/api/analysis';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { getMeasuredMetricKeys, isConcernKey } from '@/domain/comparison';
import type { AnalysisPair } from './analysisPair';
import { ConcernMapCard } from './ConcernMapCard';

/** The concern chips, from the most intense on either date, and the chosen concern's map. */
export function ConcernMaps({ pair }: { pair: AnalysisPair }) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<Concern['key']>();
  const getPeak = (key: Concern['key']) =>
    Math.max(pair.before.severities[key] ?? 0, pair.after.severities[key] ?? 0);
  const keys = getMeasuredMetricKeys([pair.before, pair.after])
    .filter(isConcernKey)
    .sort((left, right) => getPeak(right) - getPeak(left));
  const concernKey = keys.find((key) => key === selectedKey) ?? keys[0];
  if (!concernKey) return null;

  return (
    <>
      <ChipScroller>
        {keys.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={t(`terms.concern.${key}`)}
            isSelected={key === concernKey}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipScroller>
      <ConcernMapCard pair={pair} concernKey={concernKey} />
    </>
  );
}
