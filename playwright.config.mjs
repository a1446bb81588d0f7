import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/chromium.mjs';

const PORT = 4173;

// BASE_URL points the tests at a server that is already running, such as `npm start`.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: process.env.BASE_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: 'en-US',
    serviceWorkers: 'block',
    launchOptions,
  },
  webServer: process.env.BASE_URL ? undefined : { command: `node scripts/serve.mjs ${PORT}`, port: PORT },
});
