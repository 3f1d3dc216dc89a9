import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

import {E2E_API_PORT, E2E_APP_PORT, EXPO_ENVIRONMENT} from './scripts/environment';
import {requireChromiumPath} from './scripts/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://localhost:${E2E_APP_PORT}`,
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromiumPath(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev serve-e2e',
      url: `http://127.0.0.1:${E2E_API_PORT}/health/live`,
      env: {API_PORT: `${E2E_API_PORT}`, PUBLIC_BASE_URL: `http://localhost:${E2E_API_PORT}`},
      gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
    },
    {
      command: `expo export --platform web --output-dir build && sirv build --single --quiet --port ${E2E_APP_PORT}`,
      cwd: 'dev',
      port: E2E_APP_PORT,
      env: EXPO_ENVIRONMENT,
      timeout: 600_000,
    },
  ],
});
