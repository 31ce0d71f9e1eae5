import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { fillField, findAndPressButton, findAndPressControl } from '@test/forms';
import { OWN_PROFESSIONAL } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { EditPracticeScreen } from './EditPracticeScreen';

const FEE_LABEL = 'Valor da consulta particular (R$)';

async function renderForm(response: object = OWN_PROFESSIONAL) {
  const requests = fakeApi({
    'GET /health-plans': { items: [{ name: 'GEAP', professionalCount: 0 }] },
    'PATCH /me/listing': response,
  });
  renderScreen(EditPracticeScreen, { params: { professional: OWN_PROFESSIONAL } });
  await screen.findByRole('checkbox', { name: 'GEAP' });

  return async function saveChanges() {
    await findAndPressButton('Salvar perfil');
    await screen.findByText('Perfil atualizado.');
    return requests.at(-1)?.body;
  };
}

it.each([
  ['250', 25_000],
  ['250,5', 25_050],
  ['250.50', 25_050],
  ['R$ 1.200', 120_000],
  ['', null],
])('sends only the changed fee, typed as %j', async (text, feeCents) => {
  const saveChanges = await renderForm();

  fillField(FEE_LABEL, text);

  expect(await saveChanges()).toEqual({ feeCents });
});

it.each(['a combinar', '0', '1,200', '10001'])('rejects the fee %j', async (text) => {
  await renderForm();

  fillField(FEE_LABEL, text);
  await findAndPressButton('Salvar perfil');

  expect(await screen.findByText(/^Informe um valor de até/)).toBeTruthy();
});

it('saves a typed health plan that the user has not added yet', async () => {
  const saveChanges = await renderForm();

  await findAndPressControl('checkbox', 'Amil');
  fillField('Outro convênio', 'Sassepe');

  expect(await saveChanges()).toEqual({ healthPlans: ['Unimed', 'Cassi', 'Sassepe'] });
});

it('shows a rejected phone beside its field', async () => {
  await renderForm(createErrorResponse(422, 'invalid_practice_phone'));

  fillField('Telefone do consultório', '3222-1234');
  await findAndPressButton('Salvar perfil');

  expect(await screen.findAllByText(/^Informe um número com DDD/)).toHaveLength(1);
});
