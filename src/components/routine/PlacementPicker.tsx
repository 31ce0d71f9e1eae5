import type { TFunction } from 'i18next';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { useAddStep } from '@/api/routineEdits';
import { usePlacements } from '@/api/routineSuggestions';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isDailyStep } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { formatList } from '@/formatting/lists';
import { showToast } from '@/store/toast';
import { describePeriods, formatWeekdays } from './describeStep';
import { getPeriodsIcon } from './periodIcons';

const SKELETON_HEIGHT = 160;

function describePlacement(t: TFunction, placement: Schemas['Placement']): string {
  const { replacedProductNames, weekdays, startDate } = placement;
  return [
    replacedProductNames.length > 0
      ? t('routine.placement.replaces', { products: formatList(t, replacedProductNames) })
      : t('routine.placement.noReplacement'),
    !isDailyStep(placement) &&
      `${t('routine.swap.restNights', { days: formatWeekdays(t, weekdays) })}.`,
    startDate && t('routine.placement.startsOn', { date: formatDate(startDate, 'day') }),
  ]
    .filter(Boolean)
    .join(' ');
}

interface PlacementPickerProps {
  productId: string;
  onPlaced: () => void;
}

/** Shows where a product can go and what it would replace, and puts it there. Needs a routine. */
export function PlacementPicker({ productId, onPlaced }: PlacementPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const query = usePlacements(productId);
  const addStep = useAddStep();
  const [selectedPeriods, setSelectedPeriods] = useState<string>();

  function finishPlacement() {
    haptics.play('success');
    showToast(t('routine.placement.done'));
    onPlaced();
  }

  return (
    <InlineQueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
      {({ placements, rejectionReason }) => {
        const selected =
          placements.find(({ periods }) => `${periods}` === selectedPeriods) ?? placements[0];
        if (!selected) {
          return (
            <Notice
              tone="warning"
              icon={ProhibitIcon}
              title={t('routine.placement.rejectedTitle')}
              message={t(`routine.placement.rejected.${rejectionReason ?? 'conflict'}`)}
            />
          );
        }
        return (
          <Column gap="md">
            <Column role="radiogroup" aria-label={t('routine.placement.title')} gap="sm">
              {placements.map((placement) => (
                <OptionCard
                  key={`${placement.periods}`}
                  icon={getPeriodsIcon(placement.periods)}
                  title={describePeriods(t, placement.periods)}
                  description={describePlacement(t, placement)}
                  isSelected={placement === selected}
                  onPress={() => setSelectedPeriods(`${placement.periods}`)}
                />
              ))}
            </Column>
            <ErrorNotice error={addStep.error} />
            <Button
              label={t('routine.placement.title')}
              isLoading={addStep.isPending}
              onPress={() =>
                addStep.mutate(
                  { productId, periods: selected.periods },
                  { onSuccess: finishPlacement },
                )
              }
            />
          </Column>
        );
      }}
    </InlineQueryView>
  );
}

interface PlacementSheetProps {
  product: { id: string; name: string };
  isOpen: boolean;
  onClose: () => void;
}

export function PlacementSheet({ product, isOpen, onClose }: PlacementSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('routine.placement.title')}>
      <Text variant="cardTitle">{product.name}</Text>
      <PlacementPicker productId={product.id} onPlaced={onClose} />
    </Sheet>
  );
}
