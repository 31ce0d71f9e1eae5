import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { pressButton } from '@test/forms';
import { createAppointment } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

function renderWithText(response: object = {}) {
  const requests = fakeApi({ 'POST /reviews': response });
  const result = renderScreen(WriteReviewScreen, { params: { appointment: createAppointment() } });
  fireEvent.changeText(screen.getByLabelText('Seu comentário (opcional)'), 'Pontual');
  return { ...result, requests };
}

const chooseStars = () => fireEvent.press(screen.getByRole('radio', { name: '4 estrelas' }));
const submitReview = () => pressButton('Enviar avaliação');

it('sends the stars and the text', async () => {
  const { requests } = renderWithText();

  chooseStars();
  submitReview();
  await screen.findByText(/^Avaliação enviada/);

  expect(requests[0]?.body).toEqual({ appointmentId: 'appointment-1', stars: 4, text: 'Pontual' });
});

it('goes back after the review is saved', async () => {
  const { navigations } = renderWithText();

  chooseStars();
  submitReview();

  await waitFor(() => expect(navigations).toEqual(['GO_BACK']));
});

it('sends nothing without a rating', async () => {
  const { requests } = renderWithText();

  submitReview();

  await screen.findByText('Escolha de 1 a 5 estrelas.');
  expect(requests).toEqual([]);
});

it('keeps the text when the review is not saved', async () => {
  renderWithText(createErrorResponse(500, 'internal_error'));

  chooseStars();
  submitReview();

  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('Pontual')).toBeTruthy();
});
