import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './e2e/support/chromium';
import {getDatabaseUrl} from './e2e/support/database';
import {REGULAR_SCREEN} from './e2e/support/launch';

export default defineConfig({
  testDir: 'e2e',
  globalTeardown: './e2e/support/dropDatabase.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    // `webServer.wait` sets this variable before the workers start.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    viewport: REGULAR_SCREEN,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'browser', testIgnore: ['benchmark/**', 'screenshots/**']},
    {name: 'benchmark', testDir: 'e2e/benchmark', workers: 1},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  webServer: {
    command: 'node --import tsx dev/start.ts --build',
    wait: {stdout: /Preview: (?<preview_url>\S+)/},
    timeout: 300_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5_000},
    env: {
      DATABASE_URL: getDatabaseUrl(),
      HOST: '127.0.0.1',
      PORT: '0',
      PREVIEW_PORT: '0',
      RATELIMIT_ENABLED: 'false',
      SERVER_MODE: 'normal',
      // Only the embedded engines run, whatever this machine has downloaded or configured.
      MODEL_DOWNLOADS_ENABLED: 'false',
      MODEL_DIRECTORY: `${__dirname}/test-results/models`,
      TRANSCRIPTION_SERVER_URL: '',
      TRANSLATION_SERVER_URL: '',
      SYNTHESIS_SERVER_URL: '',
      PAYMENT_GATEWAY_URL: '',
      MAIL_SERVER: '',
      REDIS_URL: '',
    },
  },
});
