import { getI18n } from '../../../src/features/localisation/i18n';
import { openApp } from '../app';
import { expect } from '../fixtures';
import { buildTourRecords, LONG_NAMES } from './records';

const IDLE_FRAME_COUNT = 4;

/** Sheets and virtualized lists take several frames to measure themselves. */
export const waitForIdlePage = page =>
  page.evaluate(async frameCount => {
    let remainingCount = frameCount;
    const observer = new MutationObserver(() => (remainingCount = frameCount));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    await document.fonts.ready;
    while (remainingCount-- > 0) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);

/**
 * Drives the app by translation key, so that one tour serves every language.
 * `onLoad` runs after each page load, and `onStop` receives the key of each stop.
 */
export const createTourDriver = ({ page, language, onLoad, onStop }) => {
  const app = page.getByRole('main');
  const { t, exists } = getI18n(language);
  const longName = LONG_NAMES[language];

  /** Matches text that starts with the translation of `key`, whatever fills its placeholders. */
  const createPattern = key => {
    if (!exists(key)) throw new Error(`Unknown translation key: ${key}`);
    const source = t(key)
      .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
      .replace(/{{\w+}}/g, '.+');
    return new RegExp(`^${source}($|[\\s:：])`);
  };

  const tapNamed = (name, role = 'button') =>
    app.getByRole(role, { name }).first().click();
  const tapControl = (key, role) => tapNamed(createPattern(key), role);

  /** Waits for the text of `key`, which identifies the stop. */
  const inspectStop = async key => {
    await app
      .getByText(createPattern(key))
      .filter({ visible: true })
      .first()
      .waitFor();
    await expect(app.getByRole('progressbar')).toHaveCount(0);
    await waitForIdlePage(page);
    await onStop(key);
  };

  return {
    page,
    app,
    t,
    longName,
    tapNamed,
    tapControl,
    launchApp: async (options = { records: buildTourRecords(longName) }) => {
      await openApp(page, options);
      await onLoad?.();
    },
    relaunchApp: async () => {
      await page.reload();
      await onLoad?.();
    },
    getField: key =>
      app
        .getByLabel(createPattern(key))
        .and(app.locator('input, textarea, select'))
        .filter({ visible: true })
        .first(),
    selectTab: key => tapControl(key, 'tab'),
    goBack: () => tapControl('common.back'),
    inspectStop,
    /** Inspects the open sheet and closes it. */
    inspectSheet: async key => {
      await inspectStop(key);
      await tapControl('common.close');
      await expect(app.getByRole('dialog')).toHaveCount(0);
    },
    /** Inspects the open dialog and cancels it. */
    inspectDialog: async key => {
      await inspectStop(key);
      await app.getByRole('alertdialog').getByRole('button').last().click();
    },
  };
};

/** The Phone panel is hidden at a phone's width, so it cannot be clicked. */
export const pressPhoneControl = (page, label) =>
  page.getByText(label, { exact: true }).first().dispatchEvent('click');
