import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { DataRightsScreen } from './DataRightsScreen';

const DATA_EXPORT = { exportedAt: '2027-01-10T12:00:00.000Z', profile: { city: 'Recife, PE' } };

function startExport(response: object = DATA_EXPORT) {
  fakeApi({ 'GET /me/export': response });
  const { adapters } = renderScreen(DataRightsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Exportar meus dados' }));
  return adapters.fileSharing.shareFile;
}

describe('DataRightsScreen', () => {
  it('shares the export as a dated JSON file', async () => {
    const shareFile = startExport();

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/^vico-\d{4}-\d\d-\d\d\.json$/),
        JSON.stringify(DATA_EXPORT, null, 2),
        'application/json',
      ),
    );
  });

  it('shows the connection error while offline', async () => {
    startExport(failToConnect);

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });

  it('shows a toast when sharing the file fails', async () => {
    startExport().mockRejectedValue(new Error('No space left on device.'));

    expect(await screen.findByText(/Não deu para compartilhar/)).toBeOnTheScreen();
  });
});
