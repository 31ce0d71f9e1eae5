import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { createFamily, createMinor, createRequest } from '@test/family';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { FamilyScreen } from './FamilyScreen';

const DECISION_ROUTE = 'POST /family/minors/minor-1/appointments/appointment-1/decision';
const SHARE_ALL = { shareAnalysis: true, shareContext: true };

function renderFamily(family = createFamily(), routes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount({ hasFamily: true, profile: null }),
    'GET /family': family,
    [DECISION_ROUTE]: null,
    ...routes,
  });
  const { navigations } = renderScreen(FamilyScreen);
  const findDecision = () => requests.find(({ route }) => route === DECISION_ROUTE)?.body;
  return { navigations, findDecision };
}

function renderRequest(request = {}, routes = {}) {
  const minors = [createMinor({ requests: [createRequest(request)] })];
  return renderFamily(createFamily({ minors }), routes);
}

describe('FamilyScreen', () => {
  it('names a minor without a nickname by the end of the phone', async () => {
    renderFamily(createFamily({ minors: [createMinor({ nickname: null })] }));

    expect(await screen.findByText('Adolescente (final 4321)')).toBeOnTheScreen();
  });

  it('explains how a minor appears when there is none', async () => {
    renderFamily(createFamily({ minors: [] }));

    expect(await screen.findByText(/assim que digita o código/)).toBeOnTheScreen();
  });

  it('asks an old account to prove its phone again', async () => {
    const { navigations } = renderFamily(createFamily({ minors: [], needsPhoneProof: true }));

    await findAndPressButton('Confirmar celular');

    expect(navigations).toMatchObject([{ name: 'ChangePhone', params: { isRepeatedProof: true } }]);
  });

  it('approves a booking for the time that it showed, without the unchecked sharing', async () => {
    const { findDecision } = renderRequest(SHARE_ALL);

    await findAndPressButton('Aprovar');

    expect(findDecision()).toEqual({
      isApproved: true,
      startsAt: createRequest().startsAt,
      shareAnalysis: false,
      shareContext: false,
    });
  });

  it('approves the sharing of a booking once it is checked', async () => {
    const { findDecision } = renderRequest(SHARE_ALL);

    await findAndPressControl('checkbox', /^Autorizo também/);
    await findAndPressButton('Aprovar');

    expect(findDecision()).toMatchObject(SHARE_ALL);
  });

  it('approves exactly what a sharing request names', async () => {
    const { findDecision } = renderRequest({ kind: 'sharing', shareAnalysis: true });

    await findAndPressButton('Aprovar');

    expect(findDecision()).toMatchObject({ shareAnalysis: true, shareContext: false });
  });

  it('declines only after a confirmation', async () => {
    const { findDecision } = renderRequest();

    await findAndPressButton('Recusar');
    expect(findDecision()).toBeUndefined();
    await findAndPressButton('Recusar pedido');

    expect(findDecision()).toMatchObject({ isApproved: false });
  });

  it('shows that a request has changed', async () => {
    renderRequest({}, { [DECISION_ROUTE]: createErrorResponse(409, 'request_changed') });

    await findAndPressButton('Aprovar');

    expect(await screen.findByText(/^Esse pedido mudou ou venceu/)).toBeOnTheScreen();
  });
});
