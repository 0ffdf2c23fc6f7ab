import type { Locator, Page } from '@playwright/test';

/** Resolves to the milliseconds from the first list request of the background download to its end. */
export async function waitForDownload(page: Page): Promise<number> {
  // A pass asks for the user's drafts last, after it has stored the charts.
  const durationMs = await page.waitForFunction(() => {
    const requests = performance.getEntriesByType('resource');
    const findRequests = (text: string) => requests.filter(({ name }) => name.includes(text));
    const [firstRequest] = findRequests('/patient-list-version');
    const lastChartsAt = findRequests('/chart-downloads').at(-1)?.startTime ?? Infinity;
    const lastRequest = findRequests('ownDrafts').find(({ startTime }) => startTime > lastChartsAt);
    return firstRequest && lastRequest ? lastRequest.startTime - firstRequest.startTime : 0;
  });
  return durationMs.jsonValue();
}

export function getOfflineBanner(page: Page): Locator {
  return page.getByRole('alert').filter({ hasText: 'Offline, showing data from' });
}

export function getPhoneSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'No connection – call by phone?' });
}
