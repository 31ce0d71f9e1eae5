import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import {
  createAppointment,
  createDetail,
  createPage,
  createSlot,
  PROFESSIONAL,
} from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { BookingScreen } from './BookingScreen';

function renderBooking(routes: Parameters<typeof fakeApi>[0] = {}) {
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

const confirm = () => fireEvent.press(screen.getByRole('button', { name: 'Confirmar pedido' }));

it('sends the request without the analysis, and shows that it is pending', async () => {
  const getBookings = renderBooking();
  await fillForm();

  confirm();

  expect(await screen.findByText('Aguardando confirmação')).toBeTruthy();
  expect(getBookings()).toEqual([
    { slotId: 'slot-1', patientName: 'Bia', note: 'Retorno', shareAnalysis: false },
  ]);
});

it('shares the analysis when the user opts in', async () => {
  const getBookings = renderBooking();
  await fillForm();

  fireEvent.press(screen.getByRole('checkbox'));
  confirm();

  await screen.findByText('Aguardando confirmação');
  expect(getBookings()).toMatchObject([{ shareAnalysis: true }]);
});

it('fills in the name of an earlier booking without erasing a typed note', async () => {
  renderBooking({ 'GET /appointments': createPage([createAppointment({ patientName: 'Carla' })]) });

  fireEvent.changeText(screen.getByLabelText('Recado (opcional)'), 'Retorno');

  expect(await screen.findByDisplayValue('Carla')).toBeTruthy();
  expect(screen.getByDisplayValue('Retorno')).toBeTruthy();
});

it('refuses a note past the limit and sends nothing', async () => {
  const getBookings = renderBooking();
  await fillForm('a'.repeat(501));

  confirm();

  expect(await screen.findByText('Use até 500 caracteres.')).toBeTruthy();
  expect(getBookings()).toEqual([]);
});

it('offers fresh slots and keeps the note after losing the slot', async () => {
  const responses = [createErrorResponse(409, 'slot_unavailable'), createAppointment()];
  const getBookings = renderBooking({ 'POST /appointments': () => responses.shift() });
  await fillForm();
  confirm();
  await screen.findByText(/não está mais disponível/);

  fireEvent.press(await screen.findByRole('radio', { name: '14:00' }));
  confirm();

  await screen.findByText('Aguardando confirmação');
  expect(getBookings()[1]).toMatchObject({ slotId: 'slot-2', note: 'Retorno' });
});

it('says that booking needs a connection', async () => {
  renderBooking({ 'POST /appointments': failToConnect });
  await fillForm();

  confirm();

  expect(await screen.findByText(/^Agendar precisa de conexão/)).toBeTruthy();
});
