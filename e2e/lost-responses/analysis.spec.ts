import { answerSkinQuestions, denyCamera, openAnalysisFlow, pickPhoto } from '../support/analysis';
import { type ApiUser, callApi, createUser, getSamplePhoto } from '../support/api';
import { pressButton } from '../support/app';
import { delayResponse, getButton, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

async function listAnalyses(user: ApiUser) {
  return (await callApi('GET /analysis', { user })).items;
}

test('answers, an analysis and its refinement survive lost responses', async ({ page, t }) => {
  const user = await createUser({ hasSeenSkinQuestions: false });
  await denyCamera(page);
  await openAnalysisFlow(page, t, user);

  await submitWithLostResponse(page, 'PATCH /me/profile', () => answerSkinQuestions(page, t));
  await pickPhoto(page, t, await getSamplePhoto());
  await submitWithLostResponse(page, 'POST /analysis', getButton(page, 'Analisar'));
  await pressButton(page, 'Melhorar a precisão');
  await pickPhoto(page, t, await getSamplePhoto('exposure=-0.3'));
  await submitWithLostResponse(page, 'POST /analysis', getButton(page, 'Analisar'));

  await expect(page.getByRole('progressbar', { name: '2 de 3' })).toBeVisible();
  expect(await listAnalyses(user)).toMatchObject([{ photoCount: 2, toneSource: 'answers' }]);
});

test('shows an analysis that was saved before the user cancelled', async ({ page, t }) => {
  const user = await createUser();
  await denyCamera(page);
  await openAnalysisFlow(page, t, user);
  await pickPhoto(page, t, await getSamplePhoto());
  const response = await delayResponse(page, 'POST /analysis');
  await pressButton(page, 'Analisar');
  await response.committed;

  await pressButton(page, 'Cancelar');

  await expect(page.getByText(t('common.write.cancelledTooLate'))).toBeVisible();
  await expect(page.getByText(t('analysis.result.disclaimer'))).toBeVisible();
  expect(await listAnalyses(user)).toHaveLength(1);
});
