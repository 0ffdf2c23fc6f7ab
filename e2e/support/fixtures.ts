import { test as baseTest, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { createApiClient, type ApiClient } from '@/lib/api/client';

import { createOrganization } from './organizations';
import type { OrganizationOptions, TestOrganization, TestUser } from './organizations';
import { API_URL, APP_URL } from './servers';
import { skipPinStep, submitSignInForm } from './signIn';

export { expect };

type Fixtures = {
  /** Set with `test.use({ organizationOptions: { demo: true } })`. */
  organizationOptions: OrganizationOptions;
  /** An organization that belongs to this test alone. */
  organization: TestOrganization;
  /** Opens the sign-in screen in a new browser context. An uncaught error in it fails the test. */
  openSignedOutApp: (options?: BrowserContextOptions) => Promise<Page>;
  /** Like `openSignedOutApp`, then signs `user` in without a PIN and waits for the tab bar. */
  openApp: (user: TestUser, options?: BrowserContextOptions) => Promise<Page>;
  /** Signs `user` in without a browser and returns the app's typed API client, for arranging data. */
  createApi: (user: TestUser) => Promise<ApiClient>;
};

// A running Metro reloads its pages whenever a source file changes, which would interrupt the test.
async function blockMetroSockets(context: BrowserContext): Promise<void> {
  const { host } = new URL(APP_URL);
  await context.routeWebSocket(
    (url) => url.host === host,
    // Playwright connects a routed socket to its server only if the handler does so.
    () => undefined,
  );
}

export const test = baseTest.extend<Fixtures>({
  organizationOptions: [{}, { option: true }],

  organization: async ({ organizationOptions }, use) => {
    await use(await createOrganization(organizationOptions));
  },

  openSignedOutApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      if (process.env.E2E_APP_URL) await blockMetroSockets(context);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const stackTraces = uncaughtErrors.map((error) => error.stack || error.message);
    expect(stackTraces, 'uncaught page errors').toEqual([]);
  },

  page: async ({ openSignedOutApp }, use) => {
    await use(await openSignedOutApp());
  },

  openApp: async ({ openSignedOutApp, organization }, use) => {
    await use(async (user, options) => {
      const page = await openSignedOutApp(options);
      await submitSignInForm(page, user.email, organization.password);
      await skipPinStep(page);
      await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
      return page;
    });
  },

  createApi: async ({ organization }, use) => {
    await use(async ({ email }) => {
      const { token } = await createApiClient({ baseUrl: API_URL }).post('/auth/login', {
        body: { email, password: organization.password },
      });
      return createApiClient({ baseUrl: API_URL, token });
    });
  },
});
