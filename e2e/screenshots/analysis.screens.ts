import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  allowCamera,
  capturePhoto,
  denyCamera,
  fakeNextResult,
  openAnalysisFlow,
  pickPhoto,
  setCameraFeed,
} from '../support/analysis';
import { callApi, createAnalysis, createUser, getSamplePhoto } from '../support/api';
import { failApi, openApp, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { ptBR } from '../../src/locales/pt-BR';

type RetakeReason = keyof typeof ptBR.analysis.retakeTitle;

const RETAKE_REASONS = Object.keys(ptBR.analysis.retakeTitle) as RetakeReason[];

async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

function openLatestResult(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('home.latest.today') }).click();
}

test('camera flow and result', async ({ page, t }) => {
  await allowCamera(page);
  await setCameraFeed('exposure=-5');
  await openAnalysisFlow(page, t, await createUser({ hasAnalysisConsent: false }));
  await captureWithText(page, t('analysis.intro.title'), 'analysis-consent');
  await pressButton(page, t('common.continue'));
  await captureWithText(page, t('analysis.intro.consentMissing'), 'analysis-consent-missing');
  await page.getByRole('checkbox').click();
  await pressButton(page, t('common.continue'));

  await captureWithText(page, t('analysis.camera.lighting.dark'), 'analysis-camera-dark');
  await capturePhoto(page, t, 'dark');
  await expect(page.getByText(t('analysis.review.title'))).toBeVisible();
  await setCameraFeed();
  await pressButton(page, t('analysis.review.retake'));
  await captureWithText(page, t('analysis.camera.lighting.good'), 'analysis-camera');
  await pressButton(page, t('analysis.camera.fillLightOn'));
  await captureScreen(page, 'analysis-camera-fill-light');
  await pressButton(page, t('analysis.camera.tips'));
  await captureScreen(page, 'analysis-camera-tips');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await capturePhoto(page, t);
  await captureWithText(page, t('analysis.review.title'), 'analysis-review');

  await fakeNextResult(page, 'timeout');
  await pressButton(page, t('analysis.review.send'));
  await captureScreen(page, 'analysis-analyzing');
  await captureWithText(page, t('analysis.failure.timeoutTitle'), 'analysis-timeout');
  const restoreFromError = await failApi(page, 'error', '/analysis');
  await pressButton(page, t('common.retry'));
  await captureWithText(page, t('analysis.failure.errorTitle'), 'analysis-error');
  await restoreFromError();

  await fakeNextResult(page, 'overhead_light');
  await pressButton(page, t('common.retry'));
  await captureWithText(page, t('analysis.result.disclaimer'), 'analysis-result');
  await captureWithText(page, t('analysis.refinement.offerAction'), 'analysis-result-offer');
  await captureWithText(page, t('analysis.result.scoresTitle'), 'analysis-result-hidden');
  await captureWithText(page, t('analysis.method.title'), 'analysis-result-end');
  await pressButton(page, t('analysis.method.title'));
  await captureScreen(page, 'analysis-method');
});

test('skin questions', async ({ page, t }) => {
  const user = await createUser({ hasSeenSkinQuestions: false });
  await createAnalysis(user, 'uncertain');
  await openApp(page, user);
  await captureWithText(page, t('analysis.questions.prompt.title'), 'home-questions');
  await page.getByRole('button', { name: t('analysis.questions.prompt.title') }).click();
  const restoreApi = await failApi(page, 'error', '/me/profile');
  for (const key of ['tone', 'afterWashing', 'midday', 'stinging']) {
    await captureWithText(page, t(`analysis.questions.${key}.description`), `questions-${key}`);
    await page.getByRole('radio').last().click();
  }
  await captureWithText(page, t('common.retry'), 'questions-error');
  await restoreApi();

  const profile = { toneOverride: 6, skinTypeOverride: 'oily' };
  await openAnalysisFlow(page, t, await createUser({ profile, hasSeenSkinQuestions: false }));
  await captureWithText(page, t('analysis.questions.review.keep'), 'questions-review');
});

test('refinement and confirmation', async ({ page, t }) => {
  const user = await createUser({ profile: { toneOverride: 2 } });
  const addPhoto = async (resultName: string) => {
    await capturePhoto(page, t);
    await fakeNextResult(page, resultName);
    await pressButton(page, t('analysis.review.send'));
  };
  await createAnalysis(user, 'overhead_light');
  await allowCamera(page);
  await openApp(page, user);
  await openLatestResult(page, t);
  await pressButton(page, t('analysis.refinement.offerAction'));
  await captureWithText(page, t('analysis.camera.lighting.good'), 'refinement-camera');
  await addPhoto('uncertain');
  await captureWithText(page, t('analysis.refinement.addAnother'), 'refinement-second');
  await pressButton(page, t('analysis.refinement.addAnother'));
  await addPhoto('uncertain');
  await captureWithText(page, t('analysis.refinement.openResult'), 'refinement-third');

  await createAnalysis(user, 'uncertain_acne_increased');
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await openApp(page, user);
  await captureWithText(page, t('home.latest.today'), 'home-unconfirmed');
  await openLatestResult(page, t);
  await captureWithText(page, t('analysis.refinement.confirmTitle'), 'analysis-result-unconfirmed');
  await pressButton(page, t('analysis.refinement.confirmAction'));
  await addPhoto('uncertain_acne_increased');
  await captureWithText(page, t('analysis.refinement.openResult'), 'refinement-confirmed');
});

test('gallery, retake hints and no connection', async ({ page, t }) => {
  const photo = await getSamplePhoto('tone=6');
  await denyCamera(page);
  await openAnalysisFlow(page, t, await createUser());
  await captureWithText(page, t('analysis.noCamera.deniedTitle'), 'analysis-camera-denied');

  for (const reason of RETAKE_REASONS) {
    await pickPhoto(page, t, photo);
    await fakeNextResult(page, reason);
    await pressButton(page, t('analysis.review.send'));
    const name = `analysis-retake-${reason.replaceAll('_', '-')}`;
    await captureWithText(page, t(`analysis.retakeTitle.${reason}`), name);
  }

  await pickPhoto(page, t, photo);
  await captureWithText(page, t('analysis.review.title'), 'analysis-review-gallery');
  await failApi(page, 'offline');
  await pressButton(page, t('analysis.review.send'));
  await captureWithText(page, t('common.write.unconfirmed'), 'analysis-upload-offline');
  await pressButton(page, t('analysis.takeAnother'));
  await captureWithText(page, t('analysis.failure.offlineMessage'), 'analysis-offline');
});

test('camera that fails to start', async ({ page, t }) => {
  await allowCamera(page);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera in use.'));
  });
  await openAnalysisFlow(page, t, await createUser());
  await captureWithText(page, t('analysis.noCamera.failedTitle'), 'analysis-camera-failed');
});

test('result variants', async ({ page, t, locale }) => {
  const user = await createUser({ profile: { toneOverride: 6, skinTypeOverride: 'dry' } });
  const { id } = await createAnalysis(user, 'uncertain');
  const analysis = await callApi(`GET /analysis/${id}`, {
    user,
    headers: { 'Accept-Language': String(locale) },
  });
  const [acne, pores] = analysis.concerns;
  const showVariant = async (overrides: object) => {
    const json = { items: [{ ...analysis, ...overrides }], nextCursor: null };
    await page.route(`${API_URL}/analysis?*`, (route) => route.fulfill({ json }));
    await openApp(page, user);
    await openLatestResult(page, t);
  };
  // A cached history would hide the next variant.
  await page.addInitScript(() => localStorage.removeItem('query-cache'));

  await showVariant({
    concerns: [{ ...acne, severity: 78, level: 'high' }, pores],
    ranges: { ...analysis.ranges, acne: { low: 69, high: 87 } },
    coveredZones: ['forehead'],
  });
  await captureWithText(page, t('analysis.result.disclaimer'), 'analysis-result-high');
  await captureWithText(page, t('analysis.result.hidden.coveredZones'), 'analysis-result-covered');

  await showVariant({ concerns: [] });
  await captureWithText(page, t('analysis.result.clearTitle'), 'analysis-result-clear');

  await showVariant({
    source: 'clinic',
    refinableUntil: null,
    ranges: Object.fromEntries(Object.keys(analysis.ranges).map((key) => [key, null])),
    concerns: [{ ...acne, confidence: null, zones: [] }],
    severities: { ...analysis.severities, pores: null, redness: null, dark_circles: null },
  });
  await captureWithText(page, t('analysis.result.disclaimer'), 'analysis-result-clinic');
});
