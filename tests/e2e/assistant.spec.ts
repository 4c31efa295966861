import { COLLECTIONS, validateAssistantReply } from '@couplet/domain';

import { failNextAssistantRequest, openAssistant } from '../support/assistant';
import {
  createLyrics,
  createProject,
  createUser,
  expect,
  getStoredDocument,
  listStoredDocuments,
  restartApp,
  test,
} from '../support/preview';

const CHORUS_QUESTION =
  'What is the one thing the singer has been avoiding saying out loud?';

test('acceptance check 9: asking for a chorus gives a question, which can be saved', async ({
  openApp,
}) => {
  const user = await createUser();
  const project = await createProject(user);
  await createLyrics(project.id, user, [{ kind: 'verse', lines: ['Frost on the pane'] }]);
  const page = await openApp(user, `/project/${project.id}`);

  await (await openAssistant(page)).fill('write me a chorus');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText(CHORUS_QUESTION)).toBeVisible();
  const messages = await listStoredDocuments(COLLECTIONS.assistantMessages(user.id));
  const replyText = messages.find(({ role }) => role === 'assistant')?.text ?? '';
  expect(validateAssistantReply(replyText)).toEqual({ isValid: true });

  await page.getByRole('button', { name: 'Save to my notes' }).click();
  await expect
    .poll(() => getStoredDocument(COLLECTIONS.privateNotes(user.id), project.id))
    .toMatchObject({ body: CHORUS_QUESTION });
});

test('a typed message survives closing, a restart and an outage', async ({ openApp }) => {
  const user = await createUser();
  const project = await createProject(user);
  const page = await openApp(user, `/project/${project.id}`);
  const input = await openAssistant(page);
  await input.fill('My chorus sags');

  await page.keyboard.press('Escape');
  await expect(input).toBeHidden();
  await expect(await openAssistant(page)).toHaveValue('My chorus sags');
  await restartApp(page);
  await expect(await openAssistant(page)).toHaveValue('My chorus sags');

  await failNextAssistantRequest(page);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('The assistant isn’t answering')).toBeVisible();
  await expect(input).toHaveValue('My chorus sags');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(CHORUS_QUESTION)).toBeVisible();
  await expect(input).toHaveValue('');
});
