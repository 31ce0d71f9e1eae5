import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { fillField, findAndPressButton, pressButton } from '@test/forms';
import { createSlot, OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { AddSlotsScreen } from './AddSlotsScreen';

const PATTERN_RESULT = {
  createdCount: 19,
  duplicateCount: 3,
  overlapCount: 2,
  blockedCount: 0,
  pastCount: 0,
  times: ['09:00', '09:30'],
  dates: ['2027-03-14', '2027-04-04'],
  overlapDates: ['2027-03-21'],
};

function renderForm(singleSlotResponse: object = createSlot()) {
  const requests = fakeApi({
    'POST /me/listing/slots': singleSlotResponse,
    'POST /me/listing/slot-patterns/preview': PATTERN_RESULT,
    'POST /me/listing/slot-patterns': PATTERN_RESULT,
  });
  const params = { professional: OWN_PROFESSIONAL, date: '2027-03-10' };
  return { ...renderScreen(AddSlotsScreen, { params }), requests };
}

const submitSlots = () => pressButton('Adicionar');

async function previewSundays() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Dom' }));
  pressButton('Conferir horários');
  await screen.findByText('19 horários novos');
}

it('saves nothing for a preview', async () => {
  const { requests } = renderForm();

  await previewSundays();

  expect(requests.map(({ route }) => route)).toEqual(['POST /me/listing/slot-patterns/preview']);
});

it('shows overlaps apart from the slots that already exist', async () => {
  renderForm();

  await previewSundays();

  expect(screen.getByText(/^2 ficam de fora porque se sobrepõem .* 21 mar/)).toBeTruthy();
  expect(screen.getByText('3 já estão na agenda.')).toBeTruthy();
});

it('saves the previewed pattern', async () => {
  const { requests } = renderForm();
  await previewSundays();

  await findAndPressButton('Adicionar 19 horários');
  await screen.findByText('19 horários adicionados.');

  expect(requests.at(-1)).toMatchObject({
    route: 'POST /me/listing/slot-patterns',
    body: {
      startDate: '2027-03-10',
      weekdays: [7],
      startTime: '09:00',
      endTime: '12:00',
      minutes: 30,
      weekCount: 4,
    },
  });
});

it('returns to the agenda on the first day of the pattern', async () => {
  const { navigations } = renderForm();
  await previewSundays();

  await findAndPressButton('Adicionar 19 horários');
  await screen.findByText('19 horários adicionados.');

  expect(navigations).toMatchObject([{ params: { view: 'day', date: '2027-03-14' } }]);
});

it.each([
  [['1430'], '14:30'],
  [['930'], '09:30'],
  [['2:15'], '02:15'],
  [['1400', '1:00', '15:00'], '15:00'],
  [['1400', '4:00'], '04:00'],
])('adds one slot edited through %j at %s', async (texts, time) => {
  const { requests } = renderForm();
  fireEvent.press(screen.getByRole('button', { name: 'Um horário' }));

  for (const text of texts) fillField('Hora', text);
  submitSlots();

  await screen.findByText('1 horário adicionado.');
  expect(requests[0]?.body).toEqual({ date: '2027-03-10', time, minutes: 30 });
});

it('shows an error on each field that makes the pattern empty', async () => {
  renderForm();

  fireEvent.changeText(screen.getByLabelText('Até'), '0915');
  pressButton('Conferir horários');

  expect(await screen.findByText('Escolha ao menos um dia.')).toBeTruthy();
  expect(screen.getByText('Precisa caber ao menos uma consulta.')).toBeTruthy();
});

it('shows the error for slot_overlap', async () => {
  renderForm(createErrorResponse(409, 'slot_overlap'));
  fireEvent.press(screen.getByRole('button', { name: 'Um horário' }));

  submitSlots();

  expect(await screen.findByText('Esse horário se sobrepõe a outro da sua agenda.')).toBeTruthy();
});
