import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { JarIcon } from 'phosphor-react-native/src/icons/Jar';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { useRoutineConcerns } from '@/api/routineSuggestions';
import { formatMetricList } from '@/components/analysis/metricPresentation';
import { usePlanProgress } from '@/components/routine/usePlanProgress';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';
import { isStale } from '../prices';

function describeCost(
  t: TFunction,
  { productCount, monthlyCostCents, priceStaleAt }: Routine,
): string {
  if (productCount === 0) return t('routine.shopping.nothingToBuy');
  const cost = t('routine.shopping.summary', { price: formatPrice(monthlyCostCents) });
  return isStale(priceStaleAt) ? `${cost}. ${t('routine.shopping.someStale')}` : cost;
}

/** Points to the plan while the routine departs from the result for a reason other than an answer. */
function GapNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const concerns = (useRoutineConcerns().data ?? [])
    .filter(({ gap }) => gap && !['rejected', 'removed', 'paused'].includes(gap.reason))
    .map(({ concern }) => concern);
  if (concerns.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      title={t('routine.coverage.gapNotice')}
      message={t('routine.coverage.gapNoticeMessage', {
        concerns: capitalize(formatMetricList(t, concerns)),
      })}
      onPress={() => navigation.navigate('RoutinePlan')}
    />
  );
}

/** Everything about the routine that is not today's work. */
export function RoutineLinks({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarDotsIcon}
          title={t('routine.plan.title')}
          description={usePlanProgress(routine).analysisText}
          onPress={() => navigation.navigate('RoutinePlan')}
        />
        <ListRow
          icon={ShoppingBagIcon}
          title={t('routine.shopping.title')}
          description={describeCost(t, routine)}
          onPress={() => navigation.navigate('ShoppingPlan')}
        />
        <ListRow
          icon={JarIcon}
          title={t('routine.owned.title')}
          description={t('routine.owned.summary')}
          onPress={() => navigation.navigate('OwnedProducts')}
        />
        {routine.updates.length > 0 && (
          <ListRow
            icon={ClockCounterClockwiseIcon}
            title={t('routine.changes.open')}
            onPress={() => navigation.navigate('RoutineChanges')}
          />
        )}
      </ListCard>
      <GapNotice />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('routine.disclaimer')}
      </Text>
    </>
  );
}
