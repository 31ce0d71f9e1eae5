import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import {
  createErrorResponse,
  createPage,
  failToConnect,
  fakeApi,
  type FakeRoutes,
} from '@test/fakeApi';
import { findAndPressButton, findAndPressControl, pressButton } from '@test/forms';
import { createAppointment, createDetail, createSlot, PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { BookingScreen } from './BookingScreen';

function renderBooking(routes: FakeRoutes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage([createAnalysis()]),
    'GET /appointments': createPage([]),
    'GET /professionals/professional-1': createDetail(),
    'GET /professionals/professional-1/slots': createPage([
      createSlot({ id: 'slot-2', localTime: '14:00' }),
    ]),
    'POST /appointments': ({ body }) => createAppointment(body),
    ...routes,
  });
  const params = { professional: PROFESSIONAL, slot: createSlot() };
  const getBookings = () =>
    requests.filter(({ route }) => route === 'POST /appointments').map(({ body }) => body);
  return { ...renderScreen(BookingScreen, { params }), getBookings };
}

async function fillForm(note = 'Retorno') {
  await screen.findByRole('checkbox');
  fireEvent.changeText(screen.getByLabelText('Nome de quem vai à consulta'), 'Bia');
  fireEvent.changeText(screen.getByLabelText('Recado (opcional)'), note);
}

const waitForShiftGuard = () => act(() => jest.advanceTimersByTimeAsync(1000));

const submitBooking = () => pressButton('Confirmar pedido');

it('books without sharing the analysis by default', async () => {
  const { getBookings } = renderBooking();
  await fillForm();

  submitBooking();
  await screen.findByText('Aguardando confirmação');

  expect(getBookings()).toEqual([
    {
      slotId: 'slot-1',
      patientName: 'Bia',
      note: 'Retorno',
      shareAnalysis: false,
      shareContext: false,
    },
  ]);
});

it('shows the new appointment as pending', async () => {
  renderBooking();
  await fillForm();

  submitBooking();

  expect(await screen.findByText('Aguardando confirmação')).toBeOnTheScreen();
});

it('shares the analysis when the user opts in', async () => {
  const { getBookings } = renderBooking();
  await fillForm();

  fireEvent.press(screen.getByRole('checkbox'));
  submitBooking();

  await screen.findByText('Aguardando confirmação');
  expect(getBookings()).toMatchObject([{ shareAnalysis: true, shareContext: false }]);
});

it('shares the context only after a second opt-in', async () => {
  const { getBookings } = renderBooking();
  await fillForm();

  await findAndPressControl('checkbox', /^Compartilhar minha análise/);
  await findAndPressControl('checkbox', /^Incluir minha idade/);
  submitBooking();

  await screen.findByText('Aguardando confirmação');
  expect(getBookings()).toMatchObject([{ shareAnalysis: true, shareContext: true }]);
});

it('prefills the previous patient name without clearing the note', async () => {
  renderBooking({ 'GET /appointments': createPage([createAppointment({ patientName: 'Carla' })]) });

  fireEvent.changeText(screen.getByLabelText('Recado (opcional)'), 'Retorno');

  expect(await screen.findByDisplayValue('Carla')).toBeTruthy();
  expect(screen.getByDisplayValue('Retorno')).toBeTruthy();
});

it('rejects a note over 500 characters', async () => {
  const { getBookings } = renderBooking();
  await fillForm('a'.repeat(501));

  submitBooking();

  expect(await screen.findByText('Use até 500 caracteres.')).toBeTruthy();
  expect(getBookings()).toEqual([]);
});

it('shows the free slots after slot_unavailable', async () => {
  renderBooking({ 'POST /appointments': createErrorResponse(409, 'slot_unavailable') });
  await fillForm();

  submitBooking();
  await screen.findByText(/não está mais disponível/);

  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

it('books another slot with the same note after slot_unavailable', async () => {
  const responses = [
    createErrorResponse(409, 'slot_unavailable'),
    createAppointment({ slotId: 'slot-2' }),
  ];
  const { getBookings } = renderBooking({ 'POST /appointments': () => responses.shift() });
  await fillForm();
  submitBooking();

  await findAndPressControl('radio', '14:00');
  submitBooking();
  await screen.findByText('Aguardando confirmação');

  expect(getBookings()[1]).toMatchObject({ slotId: 'slot-2', note: 'Retorno' });
});

it('shows that the professional is retired instead of offering other slots', async () => {
  let detail: object = createDetail();
  renderBooking({
    'GET /professionals/professional-1': () => detail,
    'POST /appointments': createErrorResponse(409, 'slot_unavailable'),
  });
  await fillForm();

  detail = createErrorResponse(404, 'not_found');
  submitBooking();

  expect(await screen.findByText(/não atende mais pelo Viço/)).toBeTruthy();
});

describe('when an earlier request stands', () => {
  async function submitOverEarlierRequest() {
    let appointment = createAppointment({ slotId: 'slot-0', note: 'Antigo', shareAnalysis: true });
    const applyChanges = ({ body }) => (appointment = { ...appointment, ...body });
    renderBooking({
      'POST /appointments': () => appointment,
      'PATCH /appointments/appointment-1/details': applyChanges,
      'PUT /appointments/appointment-1/slot': applyChanges,
    });
    await fillForm('Novo');
    submitBooking();
    await screen.findByText(/^O primeiro envio já tinha chegado/);
    return () => appointment;
  }

  it('ends the sharing that the user has unchecked', async () => {
    const getAppointment = await submitOverEarlierRequest();

    await screen.findByText('Compartilhar análise');

    expect(getAppointment().shareAnalysis).toBe(false);
  });

  it('sends the changed note and slot on request', async () => {
    const getAppointment = await submitOverEarlierRequest();

    await waitForShiftGuard();
    await findAndPressButton('Enviar minhas alterações');
    await screen.findByRole('button', { name: 'Minhas consultas' });

    expect(getAppointment()).toMatchObject({ note: 'Novo', slotId: 'slot-1' });
  });
});

it('ignores a second tap that lands on the success screen', async () => {
  const { navigations } = renderBooking();
  await fillForm();
  submitBooking();

  await findAndPressButton('Minhas consultas');

  expect(navigations).toEqual([]);
});

it('returns to the upcoming appointments', async () => {
  const { navigations } = renderBooking();
  await fillForm();
  submitBooking();

  await screen.findByText('Aguardando confirmação');
  await waitForShiftGuard();
  await findAndPressButton('Minhas consultas');

  expect(navigations).toMatchObject([{ name: 'MyAppointments', params: { period: 'upcoming' } }]);
});

it('shows the offline notice after a connection error', async () => {
  renderBooking({ 'POST /appointments': failToConnect });
  await fillForm();

  submitBooking();

  expect(await screen.findByText(/^Você precisa de conexão para agendar/)).toBeTruthy();
});
