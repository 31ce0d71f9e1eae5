import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, createPage, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createProfessionalAppointment, createSlot, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalAreaScreen } from './ProfessionalAreaScreen';

function renderArea(routes: FakeRoutes) {
  const requests = fakeApi({
    'GET /me/listing': OWN_PROFESSIONAL,
    'GET /me/listing/pending-visits': createPage([]),
    'GET /me/listing/pending-reviews': createPage([]),
    'PATCH /appointments/appointment-1': {},
    'PATCH /reviews/review-1': {},
    ...routes,
  });
  renderScreen(ProfessionalAreaScreen);
  return () => requests.filter(({ route }) => route.startsWith('PATCH')).map(({ body }) => body);
}

async function pressButtons(names: string[]) {
  for (const name of names) await findAndPressButton(name);
}

it.each([
  ['confirmed', { status: 'pending' as const }, ['Confirmar']],
  ['declined', { status: 'pending' as const }, ['Recusar', 'Recusar pedido']],
  ['completed', { status: 'confirmed' as const, hasStarted: true }, ['Concluir']],
])('sets an appointment to %s', async (status, appointment, buttonNames) => {
  const getChanges = renderArea({
    'GET /me/listing/pending-visits': createPage([createProfessionalAppointment(appointment)]),
  });

  await pressButtons(buttonNames);

  await waitFor(() => expect(getChanges()).toEqual([{ status }]));
});

it.each([
  [true, ['Sim, aconteceu']],
  [false, ['Não', 'Rejeitar avaliação']],
])('sends doctorVerified %s for a review', async (doctorVerified, buttonNames) => {
  const review = { ...createSlot(), id: 'review-1', patientName: 'Ana' };
  const getChanges = renderArea({ 'GET /me/listing/pending-reviews': createPage([review]) });

  await pressButtons(buttonNames);

  await waitFor(() => expect(getChanges()).toEqual([{ doctorVerified }]));
});

it('labels a null severity of the shared analysis as not measured', async () => {
  const analysis = createAnalysis();
  renderArea({
    'GET /me/listing/pending-visits': createPage([
      createProfessionalAppointment({ shareAnalysis: true }),
    ]),
    'GET /me/listing/visits/appointment-1/analysis': {
      ...analysis,
      severities: { wrinkles: null },
    },
  });

  await pressButtons(['Ver análise compartilhada']);

  expect(await screen.findByText('Não medido')).toBeTruthy();
});

it('removes a free slot from the agenda after confirmation', async () => {
  const entries = [{ slot: createSlot(), visit: null }];
  renderArea({
    'GET /me/listing/agenda': () => ({ entries }),
    'DELETE /me/listing/slots/slot-1': () => void entries.pop(),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Agenda' }));

  await pressButtons(['Remover horário das 09:30', 'Remover horário']);

  expect(await screen.findByText('Nenhum horário neste dia.')).toBeTruthy();
});

it('replaces the tasks with the error after listing_required', async () => {
  renderArea({
    'GET /me/listing/pending-visits': createPage([
      createProfessionalAppointment({ status: 'pending' }),
    ]),
  });
  const confirmButton = await screen.findByRole('button', { name: 'Confirmar' });
  const retiredResponse = createErrorResponse(403, 'listing_required');
  fakeApi({
    'PATCH /appointments/appointment-1': createErrorResponse(404, 'not_found'),
    'GET /me/listing': retiredResponse,
    'GET /me/listing/pending-visits': retiredResponse,
    'GET /me/listing/pending-reviews': retiredResponse,
  });

  fireEvent.press(confirmButton);

  await screen.findByRole('button', { name: 'Tentar de novo' });
  expect(screen.queryByRole('button', { name: 'Confirmar' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Pendências' })).toBeOnTheScreen();
});
