import { mkdir } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { build, preview } from 'vite';
import { findChromium } from './findChromium.js';

const OUTPUT_DIRECTORY = 'docs/images';
const VITE_OPTIONS = { configFile: 'dev/vite.config.mts', logLevel: 'error' };
/** The sample log is generated relative to the clock, so a fixed time gives the same records on every run. */
const CLOCK_TIME = new Date('2027-05-09T18:50:00+09:00');
const ANIMATION_DELAY_MS = 1000;

const saveScreenshot = async (app, name) => {
  await app.page().waitForTimeout(ANIMATION_DELAY_MS);
  const screenshot = await app.screenshot({
    omitBackground: true,
    style: 'body { background: none }',
  });
  await sharp(screenshot)
    .webp({ quality: 90 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
};

const captureScreens = async app => {
  const selectTab = name => app.getByRole('tab', { name, exact: true }).click();

  await app.getByText('Next dose').waitFor();
  await saveScreenshot(app, 'home');

  await selectTab('Meds');
  await app.getByText('Current medications').waitFor();
  await saveScreenshot(app, 'meds');

  await selectTab('Costs');
  await app.getByText('Settle up').waitFor();
  await saveScreenshot(app, 'costs');

  await selectTab('Cycles');
  await app.getByRole('button', { name: /ICSI.*Embryos frozen/ }).click();
  await app.getByText('Fertilised').waitFor();
  await saveScreenshot(app, 'timeline');

  await app.page().emulateMedia({ colorScheme: 'dark' });
  await selectTab('Results');
  await app.getByRole('heading', { name: 'Hormones' }).waitFor();
  await saveScreenshot(app, 'results-dark');
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await build(VITE_OPTIONS);
const browser = await chromium.launch({ executablePath: findChromium() });
const server = await preview({ ...VITE_OPTIONS, preview: { port: 0 } });
try {
  const page = await browser.newPage({
    viewport: { width: 900, height: 876 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
  });
  await page.clock.install({ time: CLOCK_TIME });
  await page.goto(`${server.resolvedUrls.local[0]}?demo=typical`);
  await captureScreens(page.getByRole('main'));
} finally {
  await browser.close();
  await server.close();
}
