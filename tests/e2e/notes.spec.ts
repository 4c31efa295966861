import { COLLECTIONS, LIMITS } from '@couplet/domain';
import type { Page } from '@playwright/test';

import {
  createSharedProject,
  expect,
  getStoredDocument,
  goOffline,
  goOnline,
  readDocumentAs,
  restartApp,
  test,
} from '../support/preview';

async function openNotes(page: Page) {
  await page.getByRole('button', { name: 'Private notes' }).click();
  return page.getByRole('textbox', { name: 'Your private notes' });
}

test("acceptance check 3: a co-writer cannot read a writer's private note", async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject();
  const notes = COLLECTIONS.privateNotes(owner.id);
  const ownerInput = await openNotes(await openApp(owner, `/project/${project.id}`));

  await ownerInput.pressSequentially('Ask about the bridge');
  await expect
    .poll(async () => (await getStoredDocument(notes, project.id))?.body)
    .toBe('Ask about the bridge');

  const cowriterInput = await openNotes(
    await openApp(cowriter, `/project/${project.id}`)
  );
  await expect(cowriterInput).toHaveValue('');
  await expect(readDocumentAs(cowriter, notes, project.id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a note written offline survives a restart and merges with a second device', async ({
  openApp,
}) => {
  const { project, owner } = await createSharedProject();
  const offlinePage = await openApp(owner, `/project/${project.id}`);
  const offlineInput = await openNotes(offlinePage);
  const onlineInput = await openNotes(await openApp(owner, `/project/${project.id}`));
  await goOffline(offlinePage);
  await offlineInput.fill('Written on the train');
  await onlineInput.fill('Written in the studio');
  await expect(onlineInput.page().getByRole('dialog').getByText('Saved')).toBeVisible();

  await restartApp(offlinePage);
  await expect(await openNotes(offlinePage)).toHaveValue('Written on the train');
  await goOnline(offlinePage);

  await expect(onlineInput).toHaveValue('Written on the train\n\nWritten in the studio');
});

test('a note past the limit says so and stays on the phone', async ({ openApp }) => {
  const { project, owner } = await createSharedProject();
  const page = await openApp(owner, `/project/${project.id}`);
  const longText = 'a'.repeat(LIMITS.longTextLength + 5);

  await (await openNotes(page)).fill(longText);
  await restartApp(page);

  await expect(await openNotes(page)).toHaveValue(longText);
  await expect(page.getByText('A note holds 20,000 characters. Cut 5')).toBeVisible();
});
