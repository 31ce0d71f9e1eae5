import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, waitUntilAborted } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { CustomProductScreen } from './CustomProductScreen';

function renderForm(name = 'Meu produto') {
  const requests = fakeApi({
    'GET /owned-products': { products: [] },
    'POST /owned-products/custom': waitUntilAborted,
  });
  renderScreen(CustomProductScreen, { params: { name } });
  return requests;
}

const chooseCategory = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

describe('CustomProductScreen', () => {
  it('sends the name, the category, the actives and the pasted list', async () => {
    const requests = renderForm();
    chooseCategory('Sérum');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Retinol' }));
    fireEvent.changeText(screen.getByLabelText(/Lista de ingredientes/), 'Aqua, Parfum');

    await findAndPressButton('Salvar');

    await waitFor(() =>
      expect(requests.at(-1)?.body).toEqual({
        name: 'Meu produto',
        category: 'serum',
        actives: ['retinol'],
        ingredients: 'Aqua, Parfum',
        spf: null,
        isMedicine: false,
      }),
    );
  });

  it('requires a name and a category', async () => {
    renderForm(' ');

    await findAndPressButton('Salvar');

    expect(await screen.findByText('Escreva o nome do produto.')).toBeOnTheScreen();
    expect(screen.getByText('Escolha o tipo do produto.')).toBeOnTheScreen();
  });

  it.each(['', '0', '5,5', '999'])('rejects the SPF %j of a sunscreen', async (spf) => {
    renderForm();
    chooseCategory('Proteção solar');
    fireEvent.changeText(screen.getByLabelText('FPS'), spf);

    await findAndPressButton('Salvar');

    expect(await screen.findByText(/Digite o FPS/)).toBeOnTheScreen();
  });
});
