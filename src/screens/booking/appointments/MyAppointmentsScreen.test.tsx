import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createAppointment, createPage } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import type { PatientAppointment } from '@/api/appointments';
import { MyAppointmentsScreen } from './MyAppointmentsScreen';

function renderPast(appointment: PatientAppointment) {
  fakeApi({
    'GET /appointments': ({ query }) =>
      createPage(query.get('period') === 'past' ? [appointment] : []),
  });
  const result = renderScreen(MyAppointmentsScreen);
  fireEvent.press(screen.getByRole('tab', { name: 'Anteriores' }));
  return result;
}

it('cancels an appointment after asking, and removes it from the list', async () => {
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

it('says why a cancellation was refused', async () => {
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

it('shows a sent review as awaiting confirmation, and offers no second one', async () => {
  const state = { status: 'pending', patientVerified: true, doctorVerified: false } as const;
  const review = { ...state, id: 'review-1', stars: 4, text: '', month: '2027-03' };
  renderPast(createAppointment({ status: 'completed', review }));

  await screen.findByText('Avaliação aguardando confirmação');

  expect(screen.queryByRole('button', { name: 'Avaliar' })).toBeNull();
});

it('keeps the name of a professional whose professional is gone', async () => {
  renderPast(createAppointment({ status: 'completed', professional: null }));

  expect(await screen.findByText('Dra. Helena Exemplo')).toBeTruthy();
  expect(screen.getByText('Não atende mais pelo Viço')).toBeTruthy();
});
