import { generateAssistantReplyCallable } from '@couplet/domain';
import type { Locator, Page } from '@playwright/test';

/** Answers the next request in the browser as the function does during a model outage. */
export async function failNextAssistantRequest(page: Page): Promise<void> {
  await page.route(
    `**/${generateAssistantReplyCallable.name}`,
    (route) =>
      route.fulfill({
        status: 503,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: {
          error: { status: 'UNAVAILABLE', details: { reason: 'assistantUnavailable' } },
        },
      }),
    { times: 1 }
  );
}

/** Returns the message input. */
export async function openAssistant(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Assistant' }).click();
  return page.getByRole('textbox', { name: 'Where are you stuck?' });
}
