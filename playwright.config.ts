import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  CAMERA_FEED_PATH,
  LAPTOP,
  PREVIEW_ORIGIN,
} from './e2e/support/environment';

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return execSync(command, { encoding: 'utf8' }).trim();
}

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenshotProjects = PHONES.flatMap((viewport) =>
  ['pt-BR', 'en'].map((locale) => ({
    name: `screenshots-${viewport.width}-${locale}`,
    testMatch: 'screenshots/*.screens.ts',
    use: { viewport, locale },
  })),
);

/** The font scale is the largest that Android offers. `openApp` passes it to the preview. */
const largeTextProject = {
  name: 'screenshots-large-text',
  testMatch: 'screenshots/*.screens.ts',
  metadata: { fontScale: 2 },
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONES[0],
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
      ],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    ...screenshotProjects,
    largeTextProject,
    { name: 'screenshots-admin', testMatch: 'admin/*.screens.ts', use: { viewport: LAPTOP } },
  ],
  webServer: [
    {
      command: 'node --import @swc-node/register/esm-register dev/main.ts',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        DATABASE_PATH: ':memory:',
        LOG_LEVEL: 'error',
        AUTH_REQUESTS_PER_MINUTE: '10000',
        ANALYSES_PER_HOUR: '10000',
      },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: 'npm run dev:app',
      url: `${PREVIEW_ORIGIN}/status`,
      env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
