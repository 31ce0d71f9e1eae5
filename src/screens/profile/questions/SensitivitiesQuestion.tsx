import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { OptionCard } from '@/components/ui/OptionCard';
import { Column } from '@/components/ui/Stack';
import type { QuestionProps } from './types';

type Sensitivity = Schemas['Sensitivity'];

const SENSITIVITIES: Sensitivity[] = [
  'fragrance',
  'drying_alcohol',
  'essential_oils',
  'retinoids',
  'exfoliating_acids',
  'sulfates',
  'parabens',
  'lanolin',
];

export function SensitivitiesQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'sensitivities' });
  const selectedKeys = field.value;
  const toggleSensitivity = (key: Sensitivity) =>
    field.onChange(
      selectedKeys.includes(key)
        ? selectedKeys.filter((selectedKey) => selectedKey !== key)
        : [...selectedKeys, key],
    );

  return (
    <Column gap="md">
      <OptionCard
        role="checkbox"
        title={t('profile.questions.sensitivities.none')}
        isSelected={selectedKeys.length === 0}
        onPress={() => field.onChange([])}
      />
      {SENSITIVITIES.map((key) => (
        <OptionCard
          key={key}
          role="checkbox"
          title={t(`terms.sensitivity.${key}`)}
          description={t(`profile.questions.sensitivities.examples.${key}`)}
          isSelected={selectedKeys.includes(key)}
          onPress={() => toggleSensitivity(key)}
        />
      ))}
    </Column>
  );
}
