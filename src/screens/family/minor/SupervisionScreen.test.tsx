import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createPage, fakeApi } from '@test/fakeApi';
import { createControls, createEvent, createMinorRoutes, createRequest } from '@test/family';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { SupervisionScreen } from './SupervisionScreen';

async function renderSupervision(overrides = {}, { age = 14, routes = {} } = {}) {
  const requests = fakeApi({
    ...createMinorRoutes(overrides, age),
    'GET /appointments': createPage([]),
    'POST /supervision/seen-events': null,
    ...routes,
  });
  const { navigations } = renderScreen(SupervisionScreen);
  await screen.findByText('Marta Souza');
  return { requests, navigations };
}

describe('SupervisionScreen', () => {
  it.each([
    'Marta aprova antes que o profissional receba',
    'Bloqueados. Você vê os preços normalmente',
    '1 h 30 min por dia',
    'Pausada: Marta retirou a autorização',
  ])('shows the control %j', async (text) => {
    const controls = createControls({ dailyLimitMinutes: 90, isAnalysisAllowed: false });

    await renderSupervision({ controls });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('lists what awaits approval', async () => {
    await renderSupervision({}, { routes: { 'GET /appointments': createPage([createRequest()]) } });

    expect(await screen.findByText(/^Consulta · vence seg, 11 jan/)).toBeOnTheScreen();
  });

  it('shows an export after it has left the history', async () => {
    await renderSupervision({ lastExportAt: '2026-06-03T15:00:00.000Z' });

    expect(screen.getByText('Seu responsável baixou em 3 de junho de 2026')).toBeOnTheScreen();
  });

  it('shows a new event under the news, and marks it as seen', async () => {
    const events = [createEvent({ kind: 'data_exported', isNew: true })];

    const { requests } = await renderSupervision({ events });

    expect(screen.getByText('Novidades')).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests).toContainEqual(expect.objectContaining({ body: { ids: ['event-1'] } })),
    );
  });

  it('offers a new SMS while the guardian of a minor under 16 has no account', async () => {
    const { navigations } = await renderSupervision({ linkStatus: 'offered' });

    await findAndPressButton('Mandar o SMS de novo');

    expect(navigations).toMatchObject([
      { name: 'ChangeGuardian', params: { isSameGuardian: true } },
    ]);
  });

  it.each([
    [15, false],
    [16, true],
  ])('at age %i offers to end the link: %s', async (age, isOffered) => {
    await renderSupervision({}, { age });

    expect(screen.queryByText('Encerrar acompanhamento') !== null).toBe(isOffered);
  });

  it('names the number and the powers before an invitation', async () => {
    await renderSupervision({ linkStatus: 'none' }, { age: 17 });

    await findAndPressButton('Convidar para acompanhar');

    expect(await screen.findByText(/99876.*vê suas consultas/)).toBeOnTheScreen();
  });
});
