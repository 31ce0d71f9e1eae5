import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { MaskedField } from './MaskedField';

function CodeForm({ keyboardType }: { keyboardType: KeyboardTypeOptions }) {
  const { control } = useForm({ defaultValues: { code: '' } });
  return (
    <MaskedField
      control={control}
      name="code"
      label="Código"
      mask={[/\d/]}
      normalizeText={(text) => text}
      keyboardType={keyboardType}
      returnKeyType="next"
    />
  );
}

describe('MaskedField on iOS', () => {
  it.each(['number-pad', 'phone-pad'] as const)('omits returnKeyType for a %s', (keyboardType) => {
    renderScreen(() => <CodeForm keyboardType={keyboardType} />);

    expect(screen.getByLabelText('Código')).not.toHaveProp('returnKeyType', 'next');
  });

  it('keeps returnKeyType for a text keyboard', () => {
    renderScreen(() => <CodeForm keyboardType="default" />);

    expect(screen.getByLabelText('Código')).toHaveProp('returnKeyType', 'next');
  });
});
