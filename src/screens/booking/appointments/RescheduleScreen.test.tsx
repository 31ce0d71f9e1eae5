import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createAppointment, createDetail, createSlot, PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { RescheduleScreen } from './RescheduleScreen';

async function requestAfternoonSlot(response: object) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'GET /professionals/professional-1': createDetail(),
    'GET /professionals/professional-1/slots': createPage([
      createSlot({ id: 'slot-2', localTime: '14:00' }),
    ]),
    'PUT /appointments/appointment-1/slot': response,
  });
  renderScreen(RescheduleScreen, {
    params: { appointment: createAppointment(), professional: PROFESSIONAL },
  });
  await findAndPressControl('radio', '14:00');
  await findAndPressButton('Remarcar');
  return requests;
}

it('moves the appointment with one write', async () => {
  const requests = await requestAfternoonSlot(createAppointment({ localTime: '14:00' }));

  await screen.findByText(/^Você pediu um novo horário com Dra. Helena Exemplo: .* 14:00/);

  expect(requests.filter(({ route }) => !route.startsWith('GET'))).toMatchObject([
    { body: { slotId: 'slot-2' } },
  ]);
});

it('shows that the current slot stays when the new one is taken', async () => {
  await requestAfternoonSlot(createErrorResponse(409, 'slot_unavailable'));

  expect(await screen.findByText(/O seu horário atual continua reservado/)).toBeTruthy();
});
