import type { Page } from '@playwright/test';
import type { components } from '../src/api/schema';
import {
  allowCamera,
  answerSkinQuestions,
  capturePhoto,
  denyCamera,
  fakeNextResult,
  openAnalysisFlow,
  pickPhoto,
  setCameraFeed,
} from './support/analysis';
import { type ApiUser, callApi, createAnalysis, createUser, getSamplePhoto } from './support/api';
import { openApp, pressButton } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilCached } from './support/offline';
import { buildRoutine } from './support/routine';

type Analysis = components['schemas']['Analysis'];

const DISCLAIMER = 'Conteúdo educativo. Não substitui um dermatologista.';
const ANALYSIS_TIMEOUT_MS = 20_000;

async function listAnalyses(user: ApiUser) {
  return (await callApi('GET /analysis', { user })).items;
}

/** Returns a function that counts the camera tracks that are still live. */
async function watchCameraTracks(page: Page) {
  const tracks = await page.evaluateHandle(() => {
    const openedTracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      openedTracks.push(...stream.getTracks());
      return stream;
    };
    return openedTracks;
  });
  return () =>
    tracks.evaluate((all) => all.filter(({ readyState }) => readyState === 'live').length);
}

test('acceptance check 3: Analysis saved without photo', async ({ page, t }) => {
  const user = await createUser({ hasAnalysisConsent: false, hasSeenSkinQuestions: false });
  await allowCamera(page);
  await openAnalysisFlow(page, t, user);
  await page.getByRole('checkbox', { name: /Autorizo o Viço/ }).click();
  await pressButton(page, 'Continuar');
  await answerSkinQuestions(page, t);

  await capturePhoto(page, t);
  await pressButton(page, 'Analisar');

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  const { analyses, analysisReadings } = await callApi('GET /me/export', { user });
  expect(analyses).toHaveLength(1);
  expect(analyses[0].modelVersion).not.toBe('fake');
  // The export holds the whole stored rows, and no image fits in 4 KB.
  expect(JSON.stringify([analyses, analysisReadings]).length).toBeLessThan(4096);

  const { texture, concerns }: Analysis = await callApi(`GET /analysis/${analyses[0].id}`, {
    user,
  });
  await expect(page.getByRole('button', { name: /^Pele mista. Suas respostas/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tom V. Suas respostas/ })).toBeVisible();
  await expect(page.getByRole('group', { name: `Textura: ${texture},` })).toBeAttached();
  expect(concerns).not.toHaveLength(0);
  for (const { advice } of concerns) await expect(page.getByText(advice)).toBeAttached();
});

test('acceptance check 4: Poor photo', async ({ page, t }) => {
  const user = await createUser();
  await allowCamera(page);
  await setCameraFeed('exposure=-5');
  await openAnalysisFlow(page, t, user);

  await capturePhoto(page, t, 'dark');
  await pressButton(page, 'Analisar');

  await expect(page.getByRole('heading', { name: 'Faltou um pouco de luz' })).toBeVisible();
  expect(await listAnalyses(user)).toEqual([]);
});

test('analyses a gallery photo when the camera is denied', async ({ page, t }) => {
  const user = await createUser();
  await denyCamera(page);
  await openAnalysisFlow(page, t, user);
  await expect(page.getByRole('button', { name: 'Abrir ajustes' })).toBeVisible();

  await pickPhoto(page, t, await getSamplePhoto('tone=6'));
  await pressButton(page, 'Analisar');

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  expect(await listAnalyses(user)).toMatchObject([{ mayBeMirrored: true }]);
});

test('confirms a large change with a second photo, in one routine version', async ({ page, t }) => {
  const user = await createUser();
  await createAnalysis(user, 'uncertain');
  await callApi('POST /routine/build', { user });
  await createAnalysis(user, 'uncertain_acne_increased');
  await allowCamera(page);
  await openApp(page, user);
  await page.getByRole('button', { name: /Última análise/ }).click();

  await pressButton(page, 'Confirmar com outra foto');
  await capturePhoto(page, t);
  await fakeNextResult(page, 'uncertain_acne_increased');
  await pressButton(page, 'Analisar');
  await expect(page.getByRole('heading', { name: 'A mudança se confirmou' })).toBeVisible();
  await pressButton(page, 'Ver resultado');

  await expect(page.getByText('2 de 3 fotos')).toBeAttached();
  expect(await listAnalyses(user)).toHaveLength(2);
  expect(await callApi('GET /routine', { user })).toMatchObject({ version: 2 });
});

test('offers a retry after the timeout, and saves only the retry', async ({ page, t }) => {
  await page.clock.install();
  const user = await createUser();
  await allowCamera(page);
  await openAnalysisFlow(page, t, user);
  await capturePhoto(page, t);
  await fakeNextResult(page, 'timeout');
  const upload = page.waitForRequest(`${API_URL}/analysis`);

  await pressButton(page, 'Analisar');
  await upload;
  await page.clock.fastForward(ANALYSIS_TIMEOUT_MS);
  await expect(page.getByRole('heading', { name: 'Demorou mais que o normal' })).toBeVisible();
  await pressButton(page, 'Tentar de novo');

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  expect(await listAnalyses(user)).toHaveLength(1);
});

test('releases the camera when the flow closes', async ({ page, t }) => {
  await allowCamera(page);
  await openApp(page, await createUser());
  const countLiveTracks = await watchCameraTracks(page);
  await pressButton(page, t('home.firstAnalysis.action'));
  await expect(page.getByText('Luz boa')).toBeVisible();
  expect(await countLiveTracks()).toBe(1);

  await pressButton(page, 'Fechar');

  await expect.poll(countLiveTracks).toBe(0);
});

test('opens a result after a cold start without a connection', async ({ page }) => {
  const user = await createUser();
  const { id } = await createAnalysis(user);
  await openApp(page, user);
  await waitUntilCached(page, [id]);
  await restartOffline(page);

  await page.getByRole('button', { name: /Última análise/ }).click();

  await expect(page.getByText('Moderado · 46')).toBeVisible();
});

test('builds the routine from a result and opens the Routine tab', async ({ page, t }) => {
  const user = await createUser();
  await createAnalysis(user);
  await openApp(page, user);
  await page.getByRole('button', { name: /Última análise/ }).click();

  await buildRoutine(page, t);

  await expect(page.getByRole('tab', { name: 'Rotina' })).toHaveAttribute('aria-selected', 'true');
  expect(await callApi('GET /routine', { user })).toMatchObject({ version: 1 });
});
