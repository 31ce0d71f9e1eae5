import { describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '@test/renderScreen';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetHost>
      <Text>Tela</Text>
      <Sheet isOpen={isOpen} title="Filtros" onClose={() => setIsOpen(false)}>
        <Text>Opções</Text>
      </Sheet>
    </SheetHost>
  );
}

describe('SheetHost', () => {
  it('hides the screen from screen readers while a sheet is open', async () => {
    renderScreen(ScreenWithSheet);
    await screen.findByText('Opções');

    expect(screen.queryByText('Tela')).toBeNull();
  });

  it('exposes the screen again after the sheet closes', async () => {
    renderScreen(ScreenWithSheet);

    await userEvent.press(await screen.findByRole('button', { name: 'Fechar' }));

    expect(screen.getByText('Tela')).toBeOnTheScreen();
  });
});
