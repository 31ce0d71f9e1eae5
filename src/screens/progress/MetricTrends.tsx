import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { getMetricLabel } from '@/components/analysis/metricPresentation';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { getMeasuredMetricKeys, type MetricKey } from '@/domain/comparison';
import { MetricCard } from './MetricCard';

/** The metric chips and the selected metric's chart. The latest main concern comes first. */
export function MetricTrends({ history }: { history: Analysis[] }) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<MetricKey>();
  const mainKey = history[0]?.concerns[0]?.key;
  const metricKeys = getMeasuredMetricKeys(history).sort(
    (left, right) => Number(right === mainKey) - Number(left === mainKey),
  );
  const metricKey = metricKeys.find((key) => key === selectedKey) ?? metricKeys[0];
  if (!metricKey) return null;

  return (
    <Column gap="md">
      <ChipScroller>
        {metricKeys.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={getMetricLabel(t, key)}
            isSelected={key === metricKey}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipScroller>
      <MetricCard history={history} metricKey={metricKey} />
    </Column>
  );
}
