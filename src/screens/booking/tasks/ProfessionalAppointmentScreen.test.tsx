import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { createProfessionalAppointment } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalAppointmentScreen } from './ProfessionalAppointmentScreen';

const ANALYSIS_ROUTE = 'GET /me/listing/visits/appointment-1/analysis';

function renderAppointment(routes: FakeRoutes, overrides = {}) {
  const appointment = createProfessionalAppointment({ shareAnalysis: true, ...overrides });
  fakeApi({ 'GET /me/listing/visits/appointment-1': appointment, ...routes });
  return renderScreen(ProfessionalAppointmentScreen, { params: { appointment } });
}

/** A shared analysis whose texture was 40 on 1 October and is now 72. */
function createSharedAnalysis(overrides = {}) {
  const latest = createAnalysis({ texture: 72, ...overrides });
  const earlier = createAnalysis({ texture: 40, createdAt: '2026-10-01T15:00:00.000Z' });
  const step = {
    period: 'pm',
    category: 'serum',
    name: 'Sérum Retinol',
    brand: 'Aurela',
    weekdays: [1, 4],
  };
  const context = {
    age: 34,
    sensitivities: ['fragrance'],
    routineSteps: [step],
    analyses: [latest, earlier],
  };
  return { ...latest, context };
}

it.each([
  '34 anos',
  'Fragrância',
  'Aurela · seg, qui',
  'Melhora de 32 pontos desde 1 de outubro de 2026',
])('shows %j from the shared context', async (text) => {
  renderAppointment({ [ANALYSIS_ROUTE]: createSharedAnalysis() });

  expect(await screen.findByText(text)).toBeTruthy();
});

it('shows neither a value nor a trend for a hidden score', async () => {
  const hiddenScores = [{ key: 'texture', reason: 'low_detail' }];
  renderAppointment({ [ANALYSIS_ROUTE]: createSharedAnalysis({ hiddenScores }) });

  await screen.findByText('Não medido');

  expect(screen.queryByLabelText(/^Textura: /)).toBeNull();
});

it('removes the analysis when the patient stops sharing it', async () => {
  let response: object = createSharedAnalysis();
  const { queryClient } = renderAppointment({ [ANALYSIS_ROUTE]: () => response });
  await screen.findByText('34 anos');

  response = createErrorResponse(404, 'analysis_not_shared');
  await act(() => queryClient.invalidateQueries());

  await screen.findByText('Esta análise não está mais compartilhada.');
  expect(screen.queryByText('34 anos')).toBeNull();
});

it('offers no cancellation once the appointment has started', async () => {
  renderAppointment({}, { status: 'confirmed', hasStarted: true, shareAnalysis: false });

  await screen.findByRole('button', { name: 'Faltou' });

  expect(screen.queryByRole('button', { name: 'Cancelar' })).toBeNull();
});

it("removes the patient's details after a cancellation", async () => {
  renderAppointment(
    { 'GET /me/listing/visits/appointment-1': createErrorResponse(404, 'not_found') },
    { shareAnalysis: false },
  );

  await screen.findByText('Esta consulta foi cancelada ou recusada.');

  expect(screen.queryByText('Ana Modelo')).toBeNull();
});
