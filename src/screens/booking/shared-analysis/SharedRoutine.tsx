import { useTranslation } from 'react-i18next';
import { PERIODS } from '@/api/routine';
import type { Schemas } from '@/api/types';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '../formatWeekday';
import { FactRow } from './FactRow';

export function SharedRoutine({ steps }: { steps: Schemas['SharedContext']['routineSteps'] }) {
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
              .map(({ category, name, brand, weekdays }) => (
                <FactRow
                  key={category}
                  label={t(`terms.category.${category}`)}
                  value={name}
                  note={[brand, weekdays.length < 7 && weekdays.map(formatWeekday).join(', ')]
                    .filter(Boolean)
                    .join(' · ')}
                />
              ))}
          </ListCard>
        </Column>
      ))}
    </>
  );
}
