import type { Icon } from 'phosphor-react-native';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';

interface FilterChipProps<Value> {
  label: string;
  icon?: Icon;
  title: string;
  /** The option whose value is `undefined` turns the filter off. */
  options: { value: Value | undefined; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>(props: FilterChipProps<Value>) {
  const { label, icon, title, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${selectedOption?.label}`}
        icon={icon}
        trailingIcon={icon || value !== undefined ? undefined : CaretDownIcon}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Column gap="sm">
          {options.map((option) => (
            <OptionCard
              key={option.label}
              title={option.label}
              isSelected={option === selectedOption}
              onPress={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
