import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const viteOptions =
  '--config dev/vite.config.mts --mode development --logLevel error';

// Test files build records in the same zone as the browser.
process.env.TZ = 'Asia/Tokyo';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    viewport: { width: 900, height: 876 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
  },
  webServer: {
    // A development build, so that React's warnings reach the console and fail the test.
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
