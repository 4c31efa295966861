import { generateAssistantReplyCallable } from '@couplet/domain';
import type { Route } from '@playwright/test';

import { failNextAssistantRequest, openAssistant } from '../support/assistant';
import {
  captureScene,
  createLyrics,
  createSharedProject,
  expect,
  goOffline,
  test,
} from '../support/preview';
import { storeRateLimitUsage } from '../support/rateLimits';

test('assistant', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({ title: 'Kitchen Radio' });
  await createLyrics(project.id, owner, [
    { kind: 'verse', lines: ['Kettle on and the radio low', 'Frost on the inside pane'] },
  ]);
  const page = await openApp(owner, `/project/${project.id}`);
  const input = await openAssistant(page);
  await expect(page.getByText('Stuck? Talk it through.')).toBeVisible();
  await captureScene(page, 'assistant-empty');

  const heldRequest = new Promise<Route>((resolve) => {
    void page.route(`**/${generateAssistantReplyCallable.name}`, resolve, { times: 1 });
  });
  await input.fill('write me a chorus');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Thinking…')).toBeVisible();
  await captureScene(page, 'assistant-thinking');

  await (await heldRequest).fallback();
  await expect(page.getByRole('button', { name: 'Save to my notes' })).toBeVisible();
  await captureScene(page, 'assistant-reply');

  await page.getByRole('button', { name: 'Save to my notes' }).click();
  await page.getByRole('button', { name: 'The next verse goes nowhere' }).click();
  await expect(page.getByRole('button', { name: 'Save to my notes' })).toBeVisible();
  await failNextAssistantRequest(page);
  await input.fill('That she stopped waiting for him a long time ago, I think');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'assistant-error');

  await storeRateLimitUsage(owner.id, 'assistantReply');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/reached the limit for this hour/)).toBeVisible();
  await captureScene(page, 'assistant-limit');

  await goOffline(page);
  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
  await captureScene(page, 'assistant-offline');
});
