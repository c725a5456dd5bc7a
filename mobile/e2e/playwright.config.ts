import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

/** Light and dark capture every state. The other variants capture the tests tagged `@main`. */
const screenshots = { testDir: 'screenshots' };
const mainScreenshots = { ...screenshots, grep: /@main/ };

export default defineConfig({
  outputDir: '../../artifacts/test-results',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'flows', testMatch: ['acceptance/*.spec.ts', 'flows/*.spec.ts'] },
    { name: 'screenshots-light', ...screenshots },
    { name: 'screenshots-dark', ...screenshots, use: { colorScheme: 'dark' } },
    {
      name: 'screenshots-small',
      ...mainScreenshots,
      use: { viewport: { width: 320, height: 568 } },
    },
    { name: 'screenshots-large-text', ...mainScreenshots, metadata: { fontScale: 1.5 } },
    { name: 'screenshots-es', ...mainScreenshots, use: { locale: 'es-ES' } },
    { name: 'screenshots-ko', ...mainScreenshots, use: { locale: 'ko-KR' } },
    { name: 'screenshots-ja', ...mainScreenshots, use: { locale: 'ja-JP' } },
  ],
  webServer: {
    command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
    cwd: '../dev',
    url: `${PREVIEW_URL}/status`,
    env: { EXPO_UNSTABLE_BONJOUR: '0', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
