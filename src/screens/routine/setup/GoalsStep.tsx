import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useAnalysisHistory } from '@/api/analysis';
import { useUpdateProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PageTitle } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { ADULT_AGE } from '@/domain/age';
import { showToast } from '@/store/toast';
import { CONCERN_ICONS } from '../concernIcons';

type ConcernKey = Schemas['ConcernKey'];

const MAX_GOAL_COUNT = 2;
const CONCERN_KEYS = Object.keys(CONCERN_ICONS) as ConcernKey[];

interface GoalsStepProps {
  header: ReactNode;
  submitLabel: string;
  /** Called once the goals are saved, or at once if they are unchanged. */
  onDone: () => void;
}

/** The goal question. The concerns of the latest result come first. */
export function GoalsStep({ header, submitLabel, onDone }: GoalsStepProps) {
  const { t } = useTranslation();
  const account = useAccount().data;
  const resultKeys = useAnalysisHistory().data?.[0]?.concerns.map(({ key }) => key) ?? [];
  const updateProfile = useUpdateProfile();
  const savedGoals = account?.profile?.goals ?? [];
  const [chosenGoals, setChosenGoals] = useState<ConcernKey[]>();
  const goals = chosenGoals ?? savedGoals;
  const isMinor = account !== undefined && account.age < ADULT_AGE;
  const options = [...new Set([...resultKeys, ...CONCERN_KEYS])].filter(
    (key) => !isMinor || key !== 'wrinkles',
  );

  function toggleGoal(key: ConcernKey) {
    if (goals.includes(key)) setChosenGoals(goals.filter((goal) => goal !== key));
    else if (goals.length < MAX_GOAL_COUNT) setChosenGoals([...goals, key]);
    else showToast(t('routine.setup.goals.limit'));
  }

  function saveGoals() {
    if (`${goals}` === `${savedGoals}`) onDone();
    else updateProfile.mutate({ goals }, { onSuccess: onDone });
  }

  const footer = (
    <>
      <ErrorNotice error={updateProfile.error} />
      <Button
        variant={goals.length > 0 ? 'primary' : 'secondary'}
        label={goals.length > 0 ? submitLabel : t('routine.setup.goals.skip')}
        isLoading={updateProfile.isPending}
        onPress={saveGoals}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PageTitle
        title={t('routine.setup.goals.title')}
        description={t('routine.setup.goals.description')}
      />
      {isMinor && <Notice tone="neutral" message={t('routine.setup.goals.minorNote')} />}
      <Column gap="sm">
        {options.map((key) => (
          <OptionCard
            key={key}
            role="checkbox"
            icon={CONCERN_ICONS[key]}
            title={t(`routine.setup.goals.option.${key}`)}
            description={resultKeys.includes(key) ? t('routine.setup.goals.inResult') : undefined}
            isSelected={goals.includes(key)}
            onPress={() => toggleGoal(key)}
          />
        ))}
      </Column>
    </Screen>
  );
}
