import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutine } from '@/api/routine';
import { useChangePace } from '@/api/routineEdits';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { RoutineQueryView } from '../RoutineQueryView';
import { PaceOptions } from './PaceOptions';

export function PaceScreen({ navigation }: RootScreenProps<'Pace'>) {
  const { t } = useTranslation();
  const savedPace = useRoutine().data?.pace;
  const changePace = useChangePace();
  const [chosenPace, setChosenPace] = useState<Schemas['Pace']>();
  const newPace = chosenPace === savedPace ? undefined : chosenPace;

  function savePace() {
    if (!newPace) return navigation.goBack();
    changePace.mutate(newPace, {
      onSuccess() {
        showToast(t('routine.setup.pace.saved'));
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={changePace.error} />
      <Button label={t('common.save')} isLoading={changePace.isPending} onPress={savePace} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('routine.setup.pace.name')} />} footer={footer}>
      <RoutineQueryView>
        {({ pace }) => <PaceOptions value={chosenPace ?? pace} onChange={setChosenPace} />}
      </RoutineQueryView>
      {newPace && <Notice tone="warning" message={t(`routine.setup.pace.${newPace}.change`)} />}
    </Screen>
  );
}
