import { useNavigation } from '@react-navigation/native';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { useTranslation } from 'react-i18next';
import type { Period, Routine, RoutineStep } from '@/api/routine';
import { useRestoreStep } from '@/api/routineEdits';
import { getProductName } from '@/components/routine/describeStep';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { formatDate } from '@/formatting/dates';
import { useActionToast } from '@/hooks/useActionToast';
import { ProductRow } from '../ProductRow';

/** One notice for each product of `period` that stung and has no replacement yet. */
export function PausedNotices({ routine, period }: { routine: Routine; period: Period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return routine.pausedProducts
    .filter(({ periods, isReplaced }) => periods.includes(period) && !isReplaced)
    .map((product) => (
      <Notice
        key={product.id}
        tone="warning"
        icon={PauseCircleIcon}
        title={t('routine.irritation.notice', { product: getProductName(t, product) })}
        message={t('routine.irritation.noticeMessage')}
        onPress={() => navigation.navigate('Irritation', { productId: product.id })}
      />
    ));
}

interface UpcomingStepsProps {
  steps: RoutineStep[];
  onOpenDetails: (step: RoutineStep) => void;
}

export function UpcomingSteps({ steps, onOpenDetails }: UpcomingStepsProps) {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <SettingsGroup title={t('routine.upcoming.title')}>
      {steps.map((step) => (
        <ProductRow
          key={step.category}
          image={step}
          name={getProductName(t, step)}
          note={t('routine.upcoming.startsOn', { date: formatDate(step.scheduledSince, 'day') })}
          noteColor="accent"
          onPress={() => onOpenDetails(step)}
        />
      ))}
    </SettingsGroup>
  );
}

function RemovedStep({ step }: { step: Routine['removedSteps'][number] }) {
  const { t } = useTranslation();
  const restoreStep = useRestoreStep();
  const reportOutcome = useActionToast();
  const product = getProductName(t, step);
  const { period, category } = step;
  return (
    <ProductRow
      image={step}
      name={product}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={t('routine.removed.restore')}
          accessibilityLabel={t('routine.removed.restoreProduct', { product })}
          isLoading={restoreStep.isPending}
          onPress={() =>
            reportOutcome(
              restoreStep.mutateAsync({ period, category }),
              t('routine.removed.restored'),
            )
          }
        />
      }
    />
  );
}

export function RemovedSteps({ steps }: { steps: Routine['removedSteps'] }) {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <ShiftGuard itemKeys={steps.map(({ category }) => category)}>
      <SettingsGroup title={t('routine.removed.title')}>
        {steps.map((step) => (
          <RemovedStep key={step.category} step={step} />
        ))}
      </SettingsGroup>
    </ShiftGuard>
  );
}
