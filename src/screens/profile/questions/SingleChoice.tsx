import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { OptionCard } from '@/components/ui/OptionCard';
import { Column } from '@/components/ui/Stack';
import type { ProfileAnswers, QuestionProps } from './types';

type OptionContent = Omit<ComponentProps<typeof OptionCard>, 'isSelected' | 'onPress'>;

interface SingleChoiceProps<Name extends keyof ProfileAnswers> extends QuestionProps {
  name: Name;
  options: (OptionContent & { value: ProfileAnswers[Name] })[];
}

export function SingleChoice<Name extends keyof ProfileAnswers>({
  control,
  name,
  options,
}: SingleChoiceProps<Name>) {
  const { field } = useController<ProfileAnswers>({ control, name });
  return (
    <Column role="radiogroup" gap="md">
      {options.map(({ value, ...content }) => (
        <OptionCard
          key={content.title}
          {...content}
          isSelected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Column>
  );
}
