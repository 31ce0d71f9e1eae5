import { describe, expect, it, jest } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { ConnectionError } from '@/api/errors';
import { ConfirmSheet } from './ConfirmSheet';

function renderSheet(props = {}) {
  renderScreen(() => (
    <ConfirmSheet
      isOpen
      title="Apagar?"
      message="Sem volta."
      confirmLabel="Apagar"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  ));
}

describe('ConfirmSheet', () => {
  it('calls onConfirm when the user confirms', async () => {
    const onConfirm = jest.fn();
    renderSheet({ onConfirm });

    await userEvent.press(await screen.findByRole('button', { name: 'Apagar' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('shows the connection error', async () => {
    renderSheet({ error: new ConnectionError('unreachable') });

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });
});
