import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fakeApi, type FakeRoutes } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createAgenda, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalAreaScreen } from './ProfessionalAreaScreen';

const AGENDA = createAgenda([
  '08:00',
  '08:30',
  { id: 'a', localTime: '09:00', status: 'confirmed' },
  { id: 'b', localTime: '09:30', status: 'pending', patientName: 'Bia' },
  '10:00',
]);

function renderArea(routes: FakeRoutes = {}) {
  const requests = fakeApi({
    'GET /me/listing': { ...OWN_PROFESSIONAL, taskCount: 3 },
    'GET /me/listing/agenda': AGENDA,
    ...routes,
  });
  const getWrites = () => requests.filter(({ route }) => !route.startsWith('GET'));
  return { ...renderScreen(ProfessionalAreaScreen), getWrites };
}

it("opens on the professional's today", async () => {
  renderArea();

  expect(await screen.findByRole('heading', { name: 'Hoje, 10 de março' })).toBeTruthy();
});

it('opens the tasks from their count', async () => {
  const { navigations } = renderArea();

  await findAndPressButton('3 pendências para resolver');

  expect(navigations).toMatchObject([{ name: 'ProfessionalTasks' }]);
});

it('shows the counts of each day in the week view', async () => {
  renderArea();

  await findAndPressButton('Semana');

  expect(
    await screen.findByRole('button', {
      name: 'quarta-feira, 10 de março: 1 consulta · 1 pedido · 3 livres',
    }),
  ).toBeTruthy();
});

it("removes all of a day's free slots with one write", async () => {
  const { getWrites } = renderArea({ 'POST /me/listing/slot-removals': { removedCount: 3 } });

  await findAndPressButton(/08:00 – 09:00/);
  await findAndPressControl('checkbox', 'Todos');
  await findAndPressButton('Remover 3 horários');
  await screen.findByText('3 horários removidos.');

  expect(getWrites()).toMatchObject([{ body: { slotIds: ['08:00', '08:30', '10:00'] } }]);
});

it('reports a selected slot that a patient took first', async () => {
  renderArea({ 'POST /me/listing/slot-removals': { removedCount: 0 } });

  await findAndPressButton(/08:00 – 09:00/);
  await findAndPressControl('checkbox', '08:30');
  await findAndPressButton('Remover 1 horário');

  expect(await screen.findByText('Nenhum horário removido. 1 já não estava livre.')).toBeTruthy();
});

it('unblocks the selected day', async () => {
  const { getWrites } = renderArea({
    'GET /me/listing/agenda': createAgenda([], ['2027-03-10']),
    'DELETE /me/listing/blocked-days': null,
  });

  await findAndPressButton('Desbloquear este dia');
  await screen.findByText('1 dia desbloqueado.');

  expect(String(getWrites()[0].query)).toBe('from=2027-03-10&to=2027-03-10');
});
