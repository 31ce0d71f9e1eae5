import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import {
  describeChange,
  formatMetricList,
  getChangeIcon,
  getMetricLabel,
} from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { compareWithPrevious } from '@/domain/comparison';

const TONES = { improved: 'onDarkSuccess', worsened: 'onDarkWarning', changed: 'onDark' } as const;

/** The analysis's largest change, or its main concern if no earlier analysis is comparable. */
export function MainChangeBadge({
  analysis,
  history,
}: {
  analysis: Analysis;
  history: Analysis[];
}) {
  const { t } = useTranslation();
  const change = compareWithPrevious(analysis, history)?.[0];

  if (analysis.unconfirmedConcerns.length > 0) {
    const concerns = formatMetricList(t, analysis.unconfirmedConcerns);
    return <Badge tone="onDarkWarning" label={t('home.latest.unconfirmed', { concerns })} />;
  }
  if (!change) {
    const concern = analysis.concerns[0];
    const label = concern
      ? t('home.latest.mainConcern', { concern: getMetricLabel(t, concern.key).toLowerCase() })
      : t('home.latest.noConcern');
    return <Badge tone="onDark" label={label} />;
  }

  const icon = getChangeIcon(change);
  if (change.trend === 'stable') {
    return <Badge tone="onDark" icon={icon} label={t('home.latest.stable')} />;
  }
  const label = t('home.latest.change', {
    metric: getMetricLabel(t, change.metricKey),
    change: describeChange(t, change).toLowerCase(),
  });
  return <Badge tone={TONES[change.trend]} icon={icon} label={label} />;
}
