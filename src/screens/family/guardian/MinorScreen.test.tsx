import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { createControls, createFamily, createMinor } from '@test/family';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { MinorScreen } from './MinorScreen';

const MINOR_PATH = '/family/minors/minor-1';

function renderMinor(minors = [createMinor()], routes = {}) {
  const requests = fakeApi({ 'GET /family': createFamily({ minors }), ...routes });
  const { adapters, navigations } = renderScreen(MinorScreen, { params: { minorId: 'minor-1' } });
  return { adapters, navigations, listRoutes: () => requests.map(({ route }) => route) };
}

async function setSwitch(name: string, value: boolean) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', value));
}

describe('MinorScreen', () => {
  it('prompts for a name when the minor has none', async () => {
    const { navigations } = renderMinor([createMinor({ nickname: null })]);

    await findAndPressButton(/^Dê um nome/);

    expect(navigations).toMatchObject([{ name: 'Nickname' }]);
  });

  it('describes the week for a screen reader', async () => {
    renderMinor();

    expect(await screen.findByLabelText(/domingo, 10 de janeiro, 10 min$/)).toBeOnTheScreen();
  });

  it('omits the days before the first use from the average', async () => {
    const usage = [0, 0, 30, 0].map((minuteCount, index) => ({
      date: `2027-01-0${index + 1}`,
      minuteCount,
    }));
    renderMinor([createMinor({ usage })]);

    expect(await screen.findByText('Média de 15 min por dia')).toBeOnTheScreen();
  });

  it('returns a switch to its saved value when the change fails', async () => {
    renderMinor(undefined, { [`PATCH ${MINOR_PATH}`]: failToConnect });

    await setSwitch('Links das lojas', true);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('Vê os preços, sem abrir as lojas')).toBeOnTheScreen();
  });

  it('asks before it withdraws the analysis consent', async () => {
    const { listRoutes } = renderMinor();

    await setSwitch('Análise de pele', false);

    expect(await screen.findByText('Retirar a autorização?')).toBeOnTheScreen();
    expect(listRoutes()).toEqual(['GET /family']);
  });

  it('shares the export after the notice to the minor', async () => {
    const { adapters, listRoutes } = renderMinor(undefined, {
      [`POST ${MINOR_PATH}/export`]: null,
      [`GET ${MINOR_PATH}/export`]: { exportedAt: '2027-01-10T12:00:00.000Z' },
    });

    await findAndPressButton(/^Exportar os dados/);
    await findAndPressButton('Avisar e exportar');

    await waitFor(() => expect(adapters.fileSharing.shareFile).toHaveBeenCalled());
    expect(listRoutes().filter((route) => route.endsWith('/export'))).toEqual([
      `POST ${MINOR_PATH}/export`,
      `GET ${MINOR_PATH}/export`,
    ]);
  });

  it('shows why an export is rejected', async () => {
    renderMinor(undefined, {
      [`POST ${MINOR_PATH}/export`]: createErrorResponse(403, 'minor_decides'),
    });

    await findAndPressButton(/^Exportar os dados/);
    await findAndPressButton('Avisar e exportar');

    expect(await screen.findByText(/essa decisão é do adolescente/)).toBeOnTheScreen();
  });

  it('offers no data rights from 16', async () => {
    renderMinor([createMinor({ age: 16, controls: createControls({ needsApproval: false }) })]);

    await screen.findByText(/^A partir dos 16 anos, só Júlia/);

    expect(screen.queryByText(/^(Exportar os dados|Excluir a conta|Análise de pele)$/)).toBeNull();
  });

  it('shows that the link has ended', async () => {
    renderMinor([]);

    expect(await screen.findByText('Você não acompanha mais essa conta.')).toBeOnTheScreen();
  });
});
