import AxeBuilder from '@axe-core/playwright';
import { LANGUAGES } from '../src/shared/language';
import { expect, test } from './support/fixtures';
import { TOUR_FLOWS } from './support/tour';
import { createTourDriver, waitForIdlePage } from './support/tour/driver';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

const findViolations = async page => {
  // AxeBuilder evaluates axeSource on every run, which takes longer than the checks.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, and the default mode opens a second page for every run.
    .setLegacyMode()
    .options({ reporter: 'no-passes' })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
};

test.use({
  // Tall, because axe skips the contrast of text that is scrolled out of view.
  viewport: { width: 390, height: 3200 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const language of LANGUAGES) {
  test.describe(`no axe violation in either theme (${language})`, () => {
    test.use({ locale: language });

    for (const [name, runFlow] of Object.entries(TOUR_FLOWS)) {
      test(name, async ({ page }) => {
        const themes = ['light', 'dark'];
        const onStop = async key => {
          for (const colorScheme of themes) {
            await page.emulateMedia({ colorScheme });
            await waitForIdlePage(page);
            expect
              .soft(await findViolations(page), `${key}, ${colorScheme}`)
              .toEqual([]);
          }
          // The next stop starts in the current theme, which saves a render.
          themes.reverse();
        };
        await runFlow(createTourDriver({ page, language, onStop }));
      });
    }
  });
}
