import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { DropHalfBottomIcon } from 'phosphor-react-native/src/icons/DropHalfBottom';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LampPendantIcon } from 'phosphor-react-native/src/icons/LampPendant';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import type { Analysis, Concern } from '@/api/analysis';
import { ListCard, ListRow } from '@/components/ui/List';
import { Heading } from '@/components/ui/Text';
import { ADULT_AGE } from '@/domain/age';
import { capitalize } from '@/formatting/text';
import { formatMetricList } from '../metricPresentation';
import { formatCoveredZones } from './formatZones';

const REASON_ICONS = {
  covered: EyeSlashIcon,
  overhead_light: LampPendantIcon,
  side_light: CircleHalfIcon,
  bright_light: SunIcon,
  colored_light: PaletteIcon,
  low_detail: DropHalfBottomIcon,
};

/** The scores and zones that `analysis` did not measure, each with its cause. */
export function HiddenScores({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const isAdult = (useAccount().data?.age ?? 0) >= ADULT_AGE;
  const { hiddenScores, severities, coveredZones } = analysis;

  const rows = [...new Set(hiddenScores.map(({ reason }) => reason))].map((reason) => ({
    icon: REASON_ICONS[reason],
    title: formatMetricList(
      t,
      hiddenScores.filter((score) => score.reason === reason).map(({ key }) => key),
    ),
    description: t(`analysis.result.hidden.reasons.${reason}`) as string,
  }));
  if (coveredZones.length > 0) {
    const description = t('analysis.result.hidden.coveredZones');
    rows.push({ icon: EyeSlashIcon, title: formatCoveredZones(t, analysis), description });
  }
  const unmeasuredKeys = (Object.keys(severities) as Concern['key'][])
    .filter((key) => severities[key] === null && (isAdult || key !== 'wrinkles'))
    .filter((key) => !hiddenScores.some((score) => score.key === key));
  if (unmeasuredKeys.length > 0) {
    const description = t('analysis.result.hidden.unmeasured');
    rows.push({ icon: MinusCircleIcon, title: formatMetricList(t, unmeasuredKeys), description });
  }
  if (rows.length === 0) return null;

  return (
    <>
      <Heading variant="section">{t('analysis.result.hidden.title')}</Heading>
      <ListCard>
        {rows.map(({ title, ...row }) => (
          <ListRow key={title} title={capitalize(title)} {...row} />
        ))}
      </ListCard>
    </>
  );
}
