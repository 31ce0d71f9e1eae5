import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { SkinQuestionsScreen } from './SkinQuestionsScreen';

const ANSWERED_SKIN = {
  skinType: 'dry',
  skinTypeSource: 'answers',
  tone: 2,
  toneSource: 'answers',
};

function renderQuestions({ params = undefined, account = {}, response = createAccount() } = {}) {
  const requests = fakeApi({ 'GET /me': createAccount(account), 'PATCH /me/profile': response });
  renderScreen(SkinQuestionsScreen, { params });
  return () =>
    requests.filter(({ route }) => route === 'PATCH /me/profile').map(({ body }) => body);
}

describe('SkinQuestionsScreen', () => {
  it('saves the answered questions after the last one', async () => {
    const listChanges = renderQuestions();

    await findAndPressControl('radio', /Negra retinta/);
    await screen.findByText('Como fica o rosto depois de lavar?');
    await findAndPressButton('Não sei dizer');
    await findAndPressControl('radio', /Brilha no rosto todo/);
    await findAndPressControl('radio', /Com frequência/);

    const skinAnswers = { tone: 6, midday: 'full_shine', stinging: 'often' };
    await waitFor(() =>
      expect(listChanges()).toEqual([{ skinAnswers, hasSeenSkinQuestions: true }]),
    );
  });

  it('advances one question on a double tap', async () => {
    renderQuestions();

    await findAndPressControl('radio', /Negra retinta/);
    await findAndPressControl('radio', /Negra retinta/);

    expect(await screen.findByRole('progressbar', { name: '2 de 4' })).toBeOnTheScreen();
  });

  it('saves the earlier answers when the rest are skipped', async () => {
    const listChanges = renderQuestions();
    await findAndPressControl('radio', /Muito clara/);

    await findAndPressButton('Pular as perguntas');

    await waitFor(() => expect(listChanges()).toMatchObject([{ skinAnswers: { tone: 1 } }]));
  });

  it('does not count one trait as the periodic offer', async () => {
    const listChanges = renderQuestions({ params: { traitKey: 'tone' } });

    await findAndPressControl('radio', /Muito clara/);

    await waitFor(() => expect(listChanges()).toEqual([{ skinAnswers: { tone: 1 } }]));
  });

  it("preselects no tone from a photo's guess", async () => {
    renderQuestions();

    await screen.findByText('Qual é o seu tom de pele?');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('erases the answer and the override of a trait', async () => {
    const account = { skin: ANSWERED_SKIN };
    const listChanges = renderQuestions({ params: { traitKey: 'tone' }, account });

    await findAndPressButton('Apagar o que respondi');

    await waitFor(() =>
      expect(listChanges()).toEqual([{ toneOverride: null, skinAnswers: { tone: null } }]),
    );
  });

  it('keeps known traits without new answers', async () => {
    const listChanges = renderQuestions({ account: { skin: ANSWERED_SKIN } });

    await findAndPressButton('Continua assim');

    await waitFor(() =>
      expect(listChanges()).toEqual([{ skinAnswers: {}, hasSeenSkinQuestions: true }]),
    );
  });

  it('sends the same answers again after a failure', async () => {
    const response = createErrorResponse(500, 'internal_error');
    const listChanges = renderQuestions({ params: { traitKey: 'tone' }, response });
    await findAndPressControl('radio', /Muito clara/);

    await findAndPressButton('Tentar de novo');

    await waitFor(() => expect(listChanges()[1]).toEqual({ skinAnswers: { tone: 1 } }));
  });
});
