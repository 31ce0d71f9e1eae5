import { useTranslation } from 'react-i18next';
import type { SharedAnalysis } from '@/api/professionalArea';
import { ListCard } from '@/components/ui/List';
import { formatTone } from '@/formatting/numbers';
import { FactRow } from './FactRow';

export function PatientFacts({ analysis }: { analysis: SharedAnalysis }) {
  const { t } = useTranslation();
  const { skinType, skinTypeSource, tone, toneSource, context } = analysis;
  const sensitivities = context?.sensitivities
    .map((key) => t(`terms.sensitivity.${key}`))
    .join(', ');
  return (
    <ListCard>
      {context && (
        <FactRow
          label={t('booking.professionalArea.analysis.age')}
          value={t('booking.professionalArea.analysis.years', { count: context.age })}
        />
      )}
      <FactRow
        label={t('booking.professionalArea.analysis.skinType')}
        value={t(`terms.skinType.${skinType}`)}
        note={t(`booking.professionalArea.analysis.source.${skinTypeSource}`)}
      />
      <FactRow
        label={t('booking.professionalArea.analysis.tone')}
        value={formatTone(tone)}
        note={t(`booking.professionalArea.analysis.source.${toneSource}`)}
      />
      {context && (
        <FactRow
          label={t('booking.professionalArea.analysis.sensitivities')}
          value={sensitivities || t('booking.professionalArea.analysis.noSensitivities')}
        />
      )}
    </ListCard>
  );
}
