import { expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createErrorResponse, createPage, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createProfessionalAppointment, createSlot } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalTasksScreen } from './ProfessionalTasksScreen';

const createReview = (overrides = {}) => ({
  ...createSlot(),
  id: 'review-1',
  patientName: 'Ana Modelo',
  ...overrides,
});

function renderTasks(routes: FakeRoutes) {
  const requests = fakeApi({
    'GET /me/listing/pending-visits': createPage([]),
    'GET /me/listing/pending-reviews': createPage([]),
    'PATCH /appointments/appointment-1': {},
    'PATCH /reviews/review-1': {},
    ...routes,
  });
  const getChanges = () =>
    requests.filter(({ route }) => route.startsWith('PATCH')).map(({ body }) => body);
  return { ...renderScreen(ProfessionalTasksScreen), getChanges };
}

it.each([
  ['confirmed', false, ['Confirmar']],
  ['declined', false, ['Recusar', 'Recusar pedido']],
  ['completed', true, ['Concluir']],
  ['no_show', true, ['Faltou', 'Registrar falta']],
])('sends %s with the start that the card shows', async (status, hasStarted, buttonNames) => {
  const appointment = createProfessionalAppointment({
    status: hasStarted ? 'confirmed' : 'pending',
    hasStarted,
  });
  const { getChanges } = renderTasks({
    'GET /me/listing/pending-visits': createPage([appointment]),
  });

  for (const name of buttonNames) await findAndPressButton(name);

  await waitFor(() => expect(getChanges()).toEqual([{ status, startsAt: appointment.startsAt }]));
});

it.each([
  [true, ['Sim, aconteceu']],
  [false, ['Não', 'Rejeitar avaliação']],
])('sends doctorVerified %s for a review', async (doctorVerified, buttonNames) => {
  const { getChanges } = renderTasks({
    'GET /me/listing/pending-reviews': createPage([createReview()]),
  });

  for (const name of buttonNames) await findAndPressButton(name);

  await waitFor(() => expect(getChanges()).toEqual([{ doctorVerified }]));
});

it.each([
  [
    'pending-visits',
    createProfessionalAppointment,
    'Confirmar',
    'Confirmada',
    /^Consulta de Ana Modelo confirmada/,
  ],
  [
    'pending-reviews',
    createReview,
    'Sim, aconteceu',
    'Publicada',
    /^Avaliação de Ana Modelo publicada/,
  ],
])(
  'keeps an answered card of %s in its position',
  async (path, createItem, action, outcome, toast) => {
    const items = [createItem(), createItem({ id: 'z', patientName: 'Bia' })];
    const removeFirstItem = () => items.shift();
    renderTasks({
      [`GET /me/listing/${path}`]: () => createPage(items),
      'PATCH /appointments/appointment-1': removeFirstItem,
      'PATCH /reviews/review-1': removeFirstItem,
    });

    fireEvent.press((await screen.findAllByRole('button', { name: action }))[0]);
    await screen.findByText(toast);

    const [firstCard, secondCard] = screen.getAllByLabelText(/^(Ana Modelo|Bia)$/);
    expect(within(firstCard).getByText(outcome)).toBeTruthy();
    expect(within(secondCard).getByRole('button', { name: action })).toBeTruthy();
  },
);

it('ignores a tap just after a refresh has moved the cards', async () => {
  const items = [createProfessionalAppointment({ id: 'a' }), createProfessionalAppointment()];
  const { queryClient, getChanges } = renderTasks({
    'GET /me/listing/pending-visits': () => createPage(items),
  });
  await screen.findAllByRole('button', { name: 'Confirmar' });
  items.shift();
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Confirmar' })).toHaveLength(1));

  await findAndPressButton('Confirmar');

  expect(getChanges()).toEqual([]);
});

it('replaces the tasks with the error after listing_required', async () => {
  let response: object = createPage([createProfessionalAppointment()]);
  renderTasks({
    'GET /me/listing/pending-visits': () => response,
    'PATCH /appointments/appointment-1': createErrorResponse(404, 'not_found'),
  });
  await screen.findByRole('button', { name: 'Confirmar' });

  response = createErrorResponse(403, 'listing_required');
  await findAndPressButton('Confirmar');

  await screen.findByRole('button', { name: 'Tentar de novo' });
  expect(screen.queryByRole('button', { name: 'Confirmar' })).toBeNull();
});
