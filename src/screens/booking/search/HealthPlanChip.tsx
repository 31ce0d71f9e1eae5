import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SearchOrigin, useHealthPlans } from '@/api/professionals';
import { Chip } from '@/components/ui/Chip';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface HealthPlanChoice {
  origin: SearchOrigin;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function HealthPlanOptions({ origin, value, onChange }: HealthPlanChoice) {
  const { t } = useTranslation();
  const query = useHealthPlans(origin);
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('booking.search.healthPlanHint')}
      </Text>
      <Row isWrapping gap="sm">
        <Chip
          role="radio"
          label={t('booking.search.anyHealthPlan')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {query.data?.items.map(({ name }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </Row>
      <InlineQueryView query={query} skeletonHeight={260}>
        {() => null}
      </InlineQueryView>
    </>
  );
}

export function HealthPlanChip({ origin, value, onChange }: HealthPlanChoice) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('booking.search.healthPlan');
  return (
    <>
      <Chip
        label={value ?? title}
        accessibilityLabel={`${title}: ${value ?? t('booking.search.anyHealthPlan')}`}
        trailingIcon={value === undefined ? CaretDownIcon : undefined}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <HealthPlanOptions
          origin={origin}
          value={value}
          onChange={(healthPlan) => {
            onChange(healthPlan);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
