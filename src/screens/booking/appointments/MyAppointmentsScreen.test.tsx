import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createErrorResponse, createPage, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createAppointment, PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import type { PatientAppointment } from '@/api/appointments';
import { MyAppointmentsScreen } from './MyAppointmentsScreen';

const PENDING_REVIEW = {
  id: 'review-1',
  stars: 4,
  text: '',
  month: '2027-03',
  status: 'pending',
  patientVerified: true,
  doctorVerified: false,
} as const;

const ACCOUNT_ROUTES = {
  'GET /me': createAccount(),
  'GET /analysis': createPage([createAnalysis()]),
};

function renderUpcoming(overrides: Partial<PatientAppointment>, routes: FakeRoutes = {}) {
  const requests = fakeApi({
    ...ACCOUNT_ROUTES,
    'GET /appointments': createPage([createAppointment(overrides)]),
    ...routes,
  });
  return { ...renderScreen(MyAppointmentsScreen), requests };
}

function renderPast(appointment: PatientAppointment) {
  fakeApi({
    ...ACCOUNT_ROUTES,
    'GET /appointments': ({ query }) =>
      createPage(query.get('period') === 'past' ? [appointment] : []),
  });
  const result = renderScreen(MyAppointmentsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Anteriores' }));
  return result;
}

it('removes an appointment from the list after a confirmed cancellation', async () => {
  const upcoming = [createAppointment()];
  fakeApi({
    ...ACCOUNT_ROUTES,
    'GET /appointments': () => createPage(upcoming),
    'PATCH /appointments/appointment-1': () => upcoming.pop(),
  });
  renderScreen(MyAppointmentsScreen);

  await findAndPressButton('Cancelar');
  await findAndPressButton('Cancelar consulta');

  expect(await screen.findByText('Nada marcado')).toBeTruthy();
});

it('shows the error of a rejected cancellation', async () => {
  fakeApi({
    ...ACCOUNT_ROUTES,
    'GET /appointments': createPage([createAppointment()]),
    'PATCH /appointments/appointment-1': createErrorResponse(409, 'invalid_transition'),
  });
  renderScreen(MyAppointmentsScreen);

  await findAndPressButton('Cancelar');
  await findAndPressButton('Cancelar consulta');

  expect(await screen.findByText(/^Esta consulta acabou de mudar/)).toBeTruthy();
});

it('opens the review form for a completed appointment', async () => {
  const { navigations } = renderPast(createAppointment({ status: 'completed' }));

  await findAndPressButton('Avaliar');

  expect(navigations).toMatchObject([{ name: 'WriteReview' }]);
});

it('shows a submitted review as awaiting confirmation', async () => {
  renderPast(createAppointment({ status: 'completed', review: PENDING_REVIEW }));

  expect(await screen.findByText('Avaliação aguardando confirmação')).toBeOnTheScreen();
});

it('offers no second review', async () => {
  renderPast(createAppointment({ status: 'completed', review: PENDING_REVIEW }));

  await screen.findByText('Dra. Helena Exemplo');

  expect(screen.queryByRole('button', { name: 'Avaliar' })).toBeNull();
});

it('shows the name of a retired professional', async () => {
  renderPast(createAppointment({ status: 'completed', professional: null }));

  expect(await screen.findByText('Dra. Helena Exemplo')).toBeTruthy();
  expect(screen.getByText('Não atende mais pelo Viço')).toBeTruthy();
});

it.each([
  ['confirmed', 1],
  ['pending', 0],
] as const)('shows the street address of a %s appointment %i times', async (status, count) => {
  renderUpcoming({ status });

  await screen.findByText('Dra. Helena Exemplo');

  expect(screen.queryAllByText('Rua da Aurora, 10')).toHaveLength(count);
});

it.each([
  ['+558132221234', 'tel:+558132221234'],
  ['+558001234567', 'tel:08001234567'],
])('calls the practice phone %s as %s', async (practicePhone, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderUpcoming({ status: 'confirmed', professional: { ...PROFESSIONAL, practicePhone } });

  await findAndPressButton(/Ligar para o consultório/);

  expect(openUrl).toHaveBeenLastCalledWith(url);
});

const CALENDAR_FILE = { fileName: 'a.ics', content: 'BEGIN', event: { title: 'Consulta' } };
const CALENDAR_ROUTES = { 'GET /appointments/appointment-1/calendar-file': CALENDAR_FILE };

it("opens the appointment in the system's event editor", async () => {
  const { adapters } = renderUpcoming({ status: 'confirmed' }, CALENDAR_ROUTES);

  await findAndPressButton(/Adicionar ao calendário/);

  await waitFor(() =>
    expect(adapters.calendar.openEventEditor).toHaveBeenCalledWith(CALENDAR_FILE.event),
  );
  expect(adapters.fileSharing.shareFile).not.toHaveBeenCalled();
});

it('offers the calendar file in the share sheet when no event editor opens', async () => {
  const { adapters } = renderUpcoming({ status: 'confirmed' }, CALENDAR_ROUTES);
  adapters.calendar.openEventEditor.mockRejectedValue(new Error('No activity found.'));

  await findAndPressButton(/Adicionar ao calendário/);

  await waitFor(() =>
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith('a.ics', 'BEGIN', 'text/calendar'),
  );
});

it('offers neither cancelling nor rescheduling once the appointment has started', async () => {
  renderUpcoming({ status: 'confirmed', hasStarted: true });

  await screen.findByText('Dra. Helena Exemplo');

  expect(screen.queryByRole('button', { name: /^(Cancelar|Remarcar)$/ })).toBeNull();
});

it('stops sharing the analysis and its context', async () => {
  const { requests } = renderUpcoming(
    { shareAnalysis: true, shareContext: true },
    { 'PATCH /appointments/appointment-1/details': createAppointment() },
  );

  await findAndPressButton(/Análise compartilhada/);
  await findAndPressControl('checkbox', /^Minha análise de pele/);
  await findAndPressButton('Salvar');
  await screen.findByText('Dra. Helena Exemplo não tem acesso à sua análise.');

  expect(requests.find(({ body }) => body)?.body).toEqual({
    shareAnalysis: false,
    shareContext: false,
  });
});
