import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { PERIODS } from '@/api/routine';
import type { Schemas } from '@/api/types';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '../formatWeekday';

type SharedStep = Schemas['SharedContext']['routineSteps'][number];

/** Omits the category when the name has it, as in "Sérum Niacinamida". */
function describeStep(t: TFunction, { category, name, brand, weekdays }: SharedStep) {
  const categoryLabel = t(`terms.category.${category}`);
  const isCategoryInName = name.toLowerCase().includes(categoryLabel.toLowerCase());
  const days = weekdays.length < 7 && weekdays.map(formatWeekday).join(', ');
  return [!isCategoryInName && categoryLabel, brand, days].filter(Boolean).join(' · ') || undefined;
}

export function SharedRoutine({ steps }: { steps: SharedStep[] }) {
  const { t } = useTranslation();
  const periods = PERIODS.filter((period) => steps.some((step) => step.period === period));
  return (
    <>
      <SectionHeader title={t('booking.professionalArea.analysis.routine')} />
      {periods.length === 0 && (
        <Text variant="small" color="textSecondary">
          {t('booking.professionalArea.analysis.noRoutine')}
        </Text>
      )}
      {periods.map((period) => (
        <Column key={period} gap="sm">
          <Text variant="label" color="textSecondary">
            {t(`terms.period.${period}`)}
          </Text>
          <ListCard>
            {steps
              .filter((step) => step.period === period)
              .map((step) => (
                <ListRow
                  key={step.category}
                  title={step.name}
                  description={describeStep(t, step)}
                />
              ))}
          </ListCard>
        </Column>
      ))}
    </>
  );
}
