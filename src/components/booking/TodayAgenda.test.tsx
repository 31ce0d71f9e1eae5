import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createAgenda, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { TodayAgenda } from './TodayAgenda';

function renderToday() {
  fakeApi({
    'GET /me/listing': { ...OWN_PROFESSIONAL, taskCount: 2 },
    'GET /me/listing/agenda': createAgenda([
      { id: 'a', localTime: '08:00', status: 'completed', hasStarted: true },
      { id: 'b', localTime: '14:00', status: 'confirmed', patientName: 'Bia' },
      '15:00',
    ]),
  });
  return renderScreen(TodayAgenda);
}

it.each(['2 consultas', 'Próxima às 14:00 · 1 horário livre', '2 pendências para resolver'])(
  'shows %j',
  async (text) => {
    renderToday();

    expect(await screen.findByText(text)).toBeTruthy();
  },
);

it('opens an appointment', async () => {
  const { navigations } = renderToday();

  await findAndPressButton('14:00, Bia, Confirmada');

  expect(navigations).toMatchObject([
    { name: 'ProfessionalAppointment', params: { appointment: { id: 'b' } } },
  ]);
});
