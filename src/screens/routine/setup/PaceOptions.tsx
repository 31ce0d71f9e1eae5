import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { OptionCard } from '@/components/ui/OptionCard';
import { Column } from '@/components/ui/Stack';

type Pace = Schemas['Pace'];

const OPTIONS = [
  { pace: 'essential', icon: FootprintsIcon },
  { pace: 'complete', icon: StackIcon },
] as const;

export function PaceOptions({ value, onChange }: { value: Pace; onChange: (pace: Pace) => void }) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('routine.setup.pace.name')} gap="sm">
      {OPTIONS.map(({ pace, icon }) => (
        <OptionCard
          key={pace}
          icon={icon}
          title={t(`routine.setup.pace.${pace}.title`)}
          description={t(`routine.setup.pace.${pace}.description`)}
          isSelected={pace === value}
          onPress={() => onChange(pace)}
        />
      ))}
    </Column>
  );
}
