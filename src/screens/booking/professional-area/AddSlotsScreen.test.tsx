import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { pressButton } from '@test/forms';
import { createSlot, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { AddSlotsScreen } from './AddSlotsScreen';

function renderForm(singleSlotResponse: object = createSlot()) {
  const requests = fakeApi({
    'POST /me/listing/slots': singleSlotResponse,
    'POST /me/listing/slot-patterns': { createdCount: 22, skippedCount: 2 },
  });
  return {
    ...renderScreen(AddSlotsScreen, { params: { professional: OWN_PROFESSIONAL } }),
    requests,
  };
}

const submitSlots = () => pressButton('Adicionar');

it('sends a weekly pattern', async () => {
  const { requests } = renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Dom' }));
  submitSlots();
  await screen.findByText(/horários adicionados/);

  expect(requests[0]?.body).toEqual({
    startDate: '2027-03-10',
    weekdays: [7],
    startTime: '09:00',
    endTime: '12:00',
    minutes: 30,
    weekCount: 4,
  });
});

it('shows the counts of created and skipped slots', async () => {
  renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Dom' }));
  submitSlots();

  expect(
    await screen.findByText('22 horários adicionados. 2 já estavam na agenda.'),
  ).toBeOnTheScreen();
});

it('returns to the agenda on the first day of the pattern', async () => {
  const { navigations } = renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Seg' }));
  submitSlots();

  await screen.findByText(/horários adicionados/);
  expect(navigations).toMatchObject([{ params: { tab: 'agenda', date: '2027-03-15' } }]);
});

it.each([
  ['1430', '14:30'],
  ['930', '09:30'],
  ['2:15', '02:15'],
])('adds one slot typed as %s at %s', async (text, time) => {
  const { requests } = renderForm();
  fireEvent.press(screen.getByRole('tab', { name: 'Um horário' }));

  fireEvent.changeText(screen.getByLabelText('Hora'), text);
  submitSlots();

  await screen.findByText('1 horário adicionado.');
  expect(requests[0]?.body).toEqual({ date: '2027-03-10', time, minutes: 30 });
});

it('shows an error on each field that makes the pattern empty', async () => {
  renderForm();

  fireEvent.changeText(screen.getByLabelText('Até'), '0915');
  submitSlots();

  expect(await screen.findByText('Escolha ao menos um dia.')).toBeTruthy();
  expect(screen.getByText('Precisa caber ao menos uma consulta.')).toBeTruthy();
});

it('shows the error for slot_overlap', async () => {
  renderForm(createErrorResponse(409, 'slot_overlap'));
  fireEvent.press(screen.getByRole('tab', { name: 'Um horário' }));

  submitSlots();

  expect(await screen.findByText('Já existe um horário nesse período.')).toBeTruthy();
});
