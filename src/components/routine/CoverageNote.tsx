import type { TFunction } from 'i18next';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routine, RoutineStep } from '@/api/routine';
import type { ConcernCoverage } from '@/api/routineSuggestions';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { getAllSteps, getRoutineDate, isUpcoming } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { formatList } from '@/formatting/lists';
import { getProductName } from './describeStep';
import { IconLine } from './IconLine';
import { PlacementSheet } from './PlacementPicker';

export function getCoveringSteps(routine: Routine, { steps }: ConcernCoverage): RoutineStep[] {
  return getAllSteps(routine).filter(({ period, category }) =>
    steps.some((step) => step.period === period && step.category === category),
  );
}

function describeSteps(t: TFunction, steps: RoutineStep[]): string {
  const date = getRoutineDate(new Date());
  const names = steps.map((step) => {
    const product = getProductName(t, step);
    return step.startDate && isUpcoming(step, date)
      ? t('routine.coverage.upcoming', { product, date: formatDate(step.startDate, 'day') })
      : product;
  });
  return t('routine.coverage.covered', { products: formatList(t, [...new Set(names)]) });
}

function describeGap(t: TFunction, { steps, advisedActives }: ConcernCoverage): string {
  if (steps.length === 0) return t('routine.coverage.noStep');
  const names = advisedActives.map((active) => t(`products.active.${active}.name`));
  return t('routine.coverage.noActive', { actives: formatList(t, names, 'or') });
}

/** The products that address one concern, and why the routine departs from the advice, if it does. */
export function CoverageNote({
  routine,
  coverage,
}: {
  routine: Routine;
  coverage: ConcernCoverage;
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = getCoveringSteps(routine, coverage);
  const { gap } = coverage;
  const suggestedProduct = gap?.suggestedProduct;

  return (
    <Column gap="sm">
      {steps.length > 0 && (
        <IconLine icon={CheckCircleIcon} color="success" text={describeSteps(t, steps)} />
      )}
      {gap && (
        <IconLine
          icon={InfoIcon}
          color="warning"
          text={`${describeGap(t, coverage)} ${t(`routine.coverage.reason.${gap.reason}`)}`}
        />
      )}
      {suggestedProduct && (
        <>
          <Button
            variant="secondary"
            isCompact
            label={t('routine.coverage.suggestion', { product: suggestedProduct.name })}
            onPress={() => setIsSheetOpen(true)}
          />
          <PlacementSheet
            product={suggestedProduct}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
    </Column>
  );
}
