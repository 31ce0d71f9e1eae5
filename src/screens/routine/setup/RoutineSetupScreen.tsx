import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { useOwnedProducts } from '@/api/ownedProducts';
import { useBuildRoutine } from '@/api/routineEdits';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle, SectionHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { StepProgress } from '@/components/ui/StepProgress';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { RootScreenProps } from '@/navigation/types';
import { OwnedProductRow } from '../owned/OwnedProductRow';
import { GoalsStep } from './GoalsStep';
import { PaceOptions } from './PaceOptions';

const STEP_COUNT = 2;

/** Asks for goals, then for the pace and the owned products, and builds the first routine. */
export function RoutineSetupScreen({ navigation }: RootScreenProps<'RoutineSetup'>) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const ownedProducts = useOwnedProducts().data?.products ?? [];
  const buildRoutine = useBuildRoutine();
  const [stepNumber, setStepNumber] = useState(1);
  const [pace, setPace] = useState<Schemas['Pace']>('essential');
  const openPreviousStep = stepNumber > 1 ? () => setStepNumber(1) : undefined;
  useAndroidBack(openPreviousStep);

  function openRoutine() {
    haptics.play('success');
    navigation.popTo('Tabs', { screen: 'Routine' });
  }

  const header = (
    <BackHeader onBack={openPreviousStep}>
      <StepProgress number={stepNumber} total={STEP_COUNT} />
    </BackHeader>
  );
  if (stepNumber === 1) {
    return (
      <GoalsStep
        header={header}
        submitLabel={t('common.continue')}
        onDone={() => setStepNumber(2)}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={buildRoutine.error} />
      <Button
        label={t('routine.empty.build')}
        isLoading={buildRoutine.isPending}
        onPress={() => buildRoutine.mutate(pace, { onSuccess: openRoutine })}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PageTitle
        title={t('routine.setup.pace.title')}
        description={t('routine.setup.pace.description')}
      />
      <PaceOptions value={pace} onChange={setPace} />
      <Column gap="xs">
        <SectionHeader title={t('routine.setup.owned.title')} />
        <Text variant="small" color="textSecondary">
          {t('routine.setup.owned.description')}
        </Text>
      </Column>
      <ListCard>
        {ownedProducts.map((product) => (
          <OwnedProductRow key={product.id} product={product} />
        ))}
        <ListRow
          icon={PlusCircleIcon}
          title={t('routine.owned.add')}
          onPress={() => navigation.navigate('AddOwnedProduct')}
        />
      </ListCard>
    </Screen>
  );
}
