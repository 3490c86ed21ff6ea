/**
 * Loads the preview with its clock running from `now`, a local date-time.
 * `records` maps table names to initial rows and skips onboarding. `demo` names a sample log.
 */
export const openApp = async (
  page,
  { now = '2027-04-20T12:00', records, demo } = {},
) => {
  await page.clock.install({ time: new Date(now) });
  if (records) {
    await page.addInitScript(seedJson => {
      if (localStorage.length === 0)
        localStorage.setItem('koyori.seed', seedJson);
    }, JSON.stringify(records));
  }
  await page.goto(demo ? `/?demo=${demo}` : '/');
  await page.getByRole('main').getByRole('heading').first().waitFor();
};

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const tapButton = (scope, name) => getButton(scope, name).click();

export const selectTab = (scope, name) =>
  scope.getByRole('tab', { name, exact: true }).click();

/** Screens lower in the stack stay mounted, so the locators below match visible elements only. */
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const chooseOption = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();

export const getCheckbox = (app, name) =>
  app.getByRole('checkbox', { name, exact: true });

export const fillFields = async (app, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(app, label).fill(value);
};
