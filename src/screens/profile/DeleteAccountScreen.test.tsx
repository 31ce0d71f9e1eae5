import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { useSessionStore } from '@/store/session';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function typeConfirmation(text: string, deletionResponse: object | null = null) {
  fakeApi({ 'GET /me': createAccount({ role: 'professional' }), 'DELETE /me': deletionResponse });
  renderScreen(DeleteAccountScreen);
  await screen.findByText(/perfil profissional sai do ar/);
  fireEvent.changeText(screen.getByLabelText('Digite DELETE para confirmar'), text);
  return screen.getByRole('button', { name: 'Excluir para sempre' });
}

describe('DeleteAccountScreen', () => {
  it.each(['', 'DELET', 'DELETAR'])('keeps the button disabled for %j', async (text) => {
    expect(await typeConfirmation(text)).toBeDisabled();
  });

  it('accepts the word with the space that a keyboard appends', async () => {
    expect(await typeConfirmation('Delete ')).toBeEnabled();
  });

  it('ends the session after the deletion', async () => {
    fireEvent.press(await typeConfirmation('DELETE'));

    await waitFor(() => expect(useSessionStore.getState().endReason).toBe('account_deleted'));
  });

  it('keeps the session when the deletion fails', async () => {
    fireEvent.press(await typeConfirmation('DELETE', failToConnect));

    await screen.findByRole('alert');
    expect(useSessionStore.getState().session).not.toBeNull();
  });
});
