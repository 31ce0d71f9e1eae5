import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createAppointment } from '@test/professionals';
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

function renderPast(appointment: PatientAppointment) {
  fakeApi({
    'GET /appointments': ({ query }) =>
      createPage(query.get('period') === 'past' ? [appointment] : []),
  });
  const result = renderScreen(MyAppointmentsScreen);
  fireEvent.press(screen.getByRole('tab', { name: 'Anteriores' }));
  return result;
}

it('removes an appointment from the list after a confirmed cancellation', async () => {
  const upcoming = [createAppointment()];
  fakeApi({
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
