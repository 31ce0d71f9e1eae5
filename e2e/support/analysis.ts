import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { type ApiUser, getSamplePhoto } from './api';
import { openApp, pressButton } from './app';
import { API_URL, CAMERA_FEED_PATH, PREVIEW_ORIGIN } from './environment';
import { expect } from './fixtures';

/** Sets the synthetic face that the camera shows the next time it opens. */
export async function setCameraFeed(query = '') {
  await writeFile(CAMERA_FEED_PATH, await getSamplePhoto(query));
}

export async function allowCamera(page: Page) {
  await setCameraFeed();
  await page.context().grantPermissions(['camera'], { origin: PREVIEW_ORIGIN });
}

/** Chromium denies every permission that a grant omits. */
export function denyCamera(page: Page) {
  return page.context().grantPermissions([], { origin: PREVIEW_ORIGIN });
}

/** Opens the flow from Home, for a `user` who has no analysis yet. */
export async function openAnalysisFlow(page: Page, t: TFunction, user: ApiUser) {
  await openApp(page, user);
  await pressButton(page, t('home.firstAnalysis.action'));
}

/** Takes the photo once the lighting hint shows that the camera delivers frames. */
export async function capturePhoto(page: Page, t: TFunction, lighting: 'good' | 'dark' = 'good') {
  await expect(page.getByText(t(`analysis.camera.lighting.${lighting}`))).toBeVisible();
  await pressButton(page, t('analysis.camera.shutter'));
}

/** Answers the open skin questions: tone V, and combination skin. */
export async function answerSkinQuestions(page: Page, t: TFunction) {
  const options = [
    'tone.options.tone5',
    'afterWashing.options.comfortable',
    'midday.options.t_zone_shine',
    'stinging.options.rarely',
  ];
  for (const option of options) {
    await page.getByRole('radio', { name: t(`analysis.questions.${option}.title`) }).click();
  }
}

export async function pickPhoto(page: Page, t: TFunction, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, t('analysis.pickFromGallery'));
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Makes the fake skin model return `resultName` for the app's next upload. */
export function fakeNextResult(page: Page, resultName: string) {
  return page.route(
    `${API_URL}/analysis`,
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), 'x-fake-skin-result': resultName },
      }),
    { times: 1 },
  );
}
