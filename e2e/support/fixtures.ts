import { test as baseTest, expect } from '@playwright/test';

export { expect };

export const test = baseTest.extend({
  /** Fails the test on any console error, uncaught exception or request to another origin. */
  page: async ({ page, baseURL }, provide) => {
    const errors = [];
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('pageerror', error => errors.push(error.stack));
    page.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL)
        errors.push(`External request: ${request.url()}`);
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** The app's frame, without the Phone panel. */
  app: ({ page }, provide) => provide(page.getByRole('main')),
  phone: ({ page }, provide) =>
    provide(page.getByRole('complementary', { name: 'Phone' })),
});
