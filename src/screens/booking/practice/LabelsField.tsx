import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { ChipGroup } from '../ChipGroup';
import { type LabelsName, listLabels, type PracticeValues } from './practiceForm';

interface LabelsFieldProps {
  control: Control<PracticeValues>;
  name: LabelsName;
  suggestions: string[];
}

/** Chips to choose from, and a text field that adds another. */
export function LabelsField({ control, name, suggestions }: LabelsFieldProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.practice' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { selected, typed } = value;
  // A label keeps its chip when it is unchecked, so that no other chip moves into its position.
  const [initialLabels] = useState(selected);
  const [addedLabels, setAddedLabels] = useState<string[]>([]);

  const toggleLabel = (label: string) =>
    onChange({
      typed,
      selected: selected.includes(label)
        ? selected.filter((other) => other !== label)
        : [...selected, label],
    });
  const addTypedLabels = () => {
    setAddedLabels(listLabels({ selected: addedLabels, typed }));
    onChange({ selected: listLabels(value), typed: '' });
  };

  return (
    <Column gap="md">
      <ChipGroup label={t(`${name}.label`)}>
        {[...new Set([...initialLabels, ...suggestions, ...addedLabels])].map((label) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={selected.includes(label)}
            onPress={() => toggleLabel(label)}
          />
        ))}
      </ChipGroup>
      <TextField
        ref={ref}
        label={t(`${name}.other`)}
        value={typed}
        error={fieldState.error?.message}
        onChangeText={(text) => onChange({ selected, typed: text })}
        onSubmitEditing={addTypedLabels}
        trailing={
          <IconButton
            variant="plain"
            icon={PlusIcon}
            accessibilityLabel={t(`${name}.add`)}
            isDisabled={typed.trim() === ''}
            onPress={addTypedLabels}
          />
        }
      />
    </Column>
  );
}
