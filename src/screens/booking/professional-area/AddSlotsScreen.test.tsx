import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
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

const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Adicionar' }));

it('adds a weekly pattern and reports the slots that were skipped', async () => {
  const { requests } = renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Dom' }));
  submit();

  await screen.findByText('22 horários adicionados. 2 já estavam na agenda.');
  expect(requests[0]?.body).toEqual({
    startDate: '2027-03-10',
    weekdays: [7],
    startTime: '09:00',
    endTime: '12:00',
    minutes: 30,
    weekCount: 4,
  });
});

it('returns to the agenda on the first day of the pattern', async () => {
  const { navigations } = renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Seg' }));
  submit();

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
  submit();

  await screen.findByText('1 horário adicionado.');
  expect(requests[0]?.body).toEqual({ date: '2027-03-10', time, minutes: 30 });
});

it('names each field that makes the pattern empty', async () => {
  renderForm();

  fireEvent.changeText(screen.getByLabelText('Até'), '0915');
  submit();

  expect(await screen.findByText('Escolha ao menos um dia.')).toBeTruthy();
  expect(screen.getByText('Precisa caber ao menos uma consulta.')).toBeTruthy();
});

it('says that a slot overlaps another', async () => {
  renderForm(createErrorResponse(409, 'slot_overlap'));
  fireEvent.press(screen.getByRole('tab', { name: 'Um horário' }));

  submit();

  expect(await screen.findByText('Já existe um horário nesse período.')).toBeTruthy();
});
