import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutine } from '@/api/routine';
import { usePauseProduct, useAddStep } from '@/api/routineEdits';
import { getProductName } from '@/components/routine/describeStep';
import { getProductSteps } from '@/components/routine/InRoutineNotice';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/formatting/dates';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { ProductRow } from '../ProductRow';
import { GentlerProducts } from './GentlerProducts';

const CARE_STEPS = [
  { name: 'rinse', icon: DropIcon },
  { name: 'rest', icon: CalendarXIcon },
  { name: 'doctor', icon: StethoscopeIcon },
] as const;

/** What to do about a product that stung. The advice needs no connection. */
export function IrritationScreen({ route, navigation }: RootScreenProps<'Irritation'>) {
  const { t } = useTranslation();
  const { productId, shouldPause } = route.params;
  const routine = useRoutine().data;
  const { mutate: pauseProduct, error: pauseError } = usePauseProduct();
  const resumeProduct = useAddStep();
  const pausedProduct = routine?.pausedProducts.find(({ id }) => id === productId);
  const product = pausedProduct ?? getProductSteps(routine, productId)[0];
  useEffect(() => {
    if (shouldPause) pauseProduct(productId);
  }, [shouldPause, pauseProduct, productId]);

  function finishPlacement() {
    showToast(t('routine.placement.done'));
    navigation.goBack();
  }

  function getStatus(): string {
    if (pausedProduct)
      return t('routine.irritation.paused', { date: formatDate(pausedProduct.pausedOn, 'day') });
    return t(pauseError ? 'routine.irritation.notPaused' : 'routine.irritation.pausing');
  }

  return (
    <Screen header={<BackHeader />}>
      <PageTitle title={t('routine.irritation.title')} />
      {product && (
        <ListCard>
          <ProductRow
            image={product}
            name={getProductName(t, product)}
            note={getStatus()}
            noteColor="warning"
          />
        </ListCard>
      )}
      {pauseError && !pausedProduct && (
        <>
          <ErrorNotice error={pauseError} />
          <Button
            variant="secondary"
            isCompact
            label={t('common.retry')}
            onPress={() => pauseProduct(productId)}
          />
        </>
      )}
      <ListCard>
        {CARE_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`routine.irritation.steps.${name}.title`)}
            description={t(`routine.irritation.steps.${name}.description`)}
            onPress={
              name === 'doctor'
                ? () => navigation.popTo('Tabs', { screen: 'Professionals' })
                : undefined
            }
          />
        ))}
      </ListCard>
      <Notice tone="danger" icon={FirstAidIcon} message={t('routine.irritation.emergency')} />
      {pausedProduct && !pausedProduct.isReplaced && (
        <GentlerProducts productId={productId} onPlaced={finishPlacement} />
      )}
      {pausedProduct && (
        <>
          <ErrorNotice error={resumeProduct.error} />
          <Button
            variant="link"
            label={t('routine.irritation.resume')}
            isLoading={resumeProduct.isPending}
            onPress={() =>
              resumeProduct.mutate(
                { productId, periods: pausedProduct.periods },
                { onSuccess: finishPlacement },
              )
            }
          />
        </>
      )}
    </Screen>
  );
}
