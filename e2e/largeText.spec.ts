import { LANGUAGES } from '../src/shared/language';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layoutFaults';
import { TOUR_FLOWS } from './support/tour';
import { createTourDriver, pressPhoneControl } from './support/tour/driver';

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const language of LANGUAGES) {
  test.describe(`usable at 320 pt with 200% text (${language})`, () => {
    test.use({ locale: language });

    for (const [name, runFlow] of Object.entries(TOUR_FLOWS)) {
      test(name, async ({ page, app }) => {
        const onLoad = () => pressPhoneControl(page, 'Large text');
        const onStop = async key =>
          expect.soft(await findLayoutFaults(app), key).toEqual([]);
        await runFlow(createTourDriver({ page, language, onLoad, onStop }));
      });
    }
  });
}
