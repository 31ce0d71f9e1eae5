import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import {
  createErrorResponse,
  createPage,
  failToConnect,
  fakeApi,
  type FakeRoutes,
} from '@test/fakeApi';
import { findAndPressControl, pressButton } from '@test/forms';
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
    'POST /appointments': createAppointment(),
    ...routes,
  });
  renderScreen(BookingScreen, { params: { professional: PROFESSIONAL, slot: createSlot() } });
  return () =>
    requests.filter(({ route }) => route === 'POST /appointments').map(({ body }) => body);
}

async function fillForm(note = 'Retorno') {
  await screen.findByRole('checkbox');
  fireEvent.changeText(screen.getByLabelText('Nome de quem vai à consulta'), 'Bia');
  fireEvent.changeText(screen.getByLabelText('Recado (opcional)'), note);
}

const submitBooking = () => pressButton('Confirmar pedido');

it('books without sharing the analysis by default', async () => {
  const getBookings = renderBooking();
  await fillForm();

  submitBooking();
  await screen.findByText('Aguardando confirmação');

  expect(getBookings()).toEqual([
    { slotId: 'slot-1', patientName: 'Bia', note: 'Retorno', shareAnalysis: false },
  ]);
});

it('shows the new appointment as pending', async () => {
  renderBooking();
  await fillForm();

  submitBooking();

  expect(await screen.findByText('Aguardando confirmação')).toBeOnTheScreen();
});

it('shares the analysis when the user opts in', async () => {
  const getBookings = renderBooking();
  await fillForm();

  fireEvent.press(screen.getByRole('checkbox'));
  submitBooking();

  await screen.findByText('Aguardando confirmação');
  expect(getBookings()).toMatchObject([{ shareAnalysis: true }]);
});

it('prefills the previous patient name without clearing the note', async () => {
  renderBooking({ 'GET /appointments': createPage([createAppointment({ patientName: 'Carla' })]) });

  fireEvent.changeText(screen.getByLabelText('Recado (opcional)'), 'Retorno');

  expect(await screen.findByDisplayValue('Carla')).toBeTruthy();
  expect(screen.getByDisplayValue('Retorno')).toBeTruthy();
});

it('rejects a note over 500 characters', async () => {
  const getBookings = renderBooking();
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
  const responses = [createErrorResponse(409, 'slot_unavailable'), createAppointment()];
  const getBookings = renderBooking({ 'POST /appointments': () => responses.shift() });
  await fillForm();
  submitBooking();

  await findAndPressControl('radio', '14:00');
  submitBooking();
  await screen.findByText('Aguardando confirmação');

  expect(getBookings()[1]).toMatchObject({ slotId: 'slot-2', note: 'Retorno' });
});

it('shows the offline notice after a connection error', async () => {
  renderBooking({ 'POST /appointments': failToConnect });
  await fillForm();

  submitBooking();

  expect(await screen.findByText(/^Agendar precisa de conexão/)).toBeTruthy();
});
