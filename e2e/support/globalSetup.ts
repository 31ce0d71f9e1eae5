import { request } from '@playwright/test';
import { PREVIEW_ORIGIN } from './environment';

const FIRST_BUNDLE_TIMEOUT_MS = 900_000;

/** Compiles the preview once, so that no test's timeout includes a cold Metro build. */
export default async function compilePreview() {
  const context = await request.newContext();
  await context.get(`${PREVIEW_ORIGIN}/dev/index.ts.bundle?platform=web&dev=true&hot=false`, {
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  await context.dispose();
}
