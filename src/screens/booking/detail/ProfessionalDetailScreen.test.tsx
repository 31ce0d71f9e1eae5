import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createDetail, createSlot, PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalDetailScreen } from './ProfessionalDetailScreen';

const createReview = (text: string) => ({ id: text, stars: 5, text, month: '2027-01' });

function renderDetail(detail = createDetail({ availableDates: ['2027-03-10', '2027-03-12'] })) {
  fakeApi({
    'GET /professionals/professional-1': detail,
    'GET /professionals/professional-1/slots': ({ query }) =>
      createPage([
        query.get('date') === '2027-03-12'
          ? createSlot({ id: 'friday-slot', localDate: '2027-03-12', localTime: '16:00' })
          : createSlot(),
      ]),
    'GET /professionals/professional-1/reviews': ({ query }) =>
      query.has('cursor')
        ? createPage([createReview('Pontual')])
        : createPage([createReview('Atenciosa')], 'next'),
  });
  return renderScreen(ProfessionalDetailScreen, { params: { professional: PROFESSIONAL } });
}

it('opens the booking form with a slot of another day', async () => {
  const { navigations } = renderDetail();

  fireEvent.press(await screen.findByRole('radio', { name: 'sexta-feira, 12 de março' }));
  fireEvent.press(await screen.findByRole('radio', { name: '16:00' }));
  fireEvent.press(screen.getByRole('button', { name: 'Agendar' }));

  expect(navigations).toMatchObject([{ name: 'Booking', params: { slot: { id: 'friday-slot' } } }]);
});

it('offers the earliest slot until the user selects another', async () => {
  const { navigations } = renderDetail();

  await findAndPressButton('Agendar');

  expect(navigations).toMatchObject([{ name: 'Booking', params: { slot: { id: 'slot-1' } } }]);
});

it.each(['Acne', 'R$\u00a0320', 'Aceita Unimed, Amil e Cassi', 'Atendo em Recife.'])(
  'shows %j as a reason to choose the professional',
  async (text) => {
    renderDetail();

    await screen.findByText('Atenciosa');

    expect(screen.getByText(text)).toBeTruthy();
  },
);

it('shows that the professional is retired', async () => {
  renderDetail(createErrorResponse(404, 'not_found'));

  expect(await screen.findByText(/não atende mais pelo Viço/)).toBeTruthy();
});

it('describes the rating distribution in text', async () => {
  renderDetail();

  expect(await screen.findByLabelText(/^5 estrelas: 6\. 4 estrelas: 1\./)).toBeTruthy();
});

it('appends the next page of reviews', async () => {
  renderDetail();

  fireEvent.press(await screen.findByRole('button', { name: 'Mostrar mais' }));

  expect(await screen.findByText('Pontual')).toBeTruthy();
  expect(screen.getByText('Atenciosa')).toBeTruthy();
});

it("offers no booking on the professional's own detail screen", async () => {
  renderDetail(createDetail({ isOwnListing: true }));

  await screen.findByText(/^Este é o seu perfil/);

  expect(screen.queryByRole('button', { name: 'Agendar' })).toBeNull();
});
