import {
  buildTextIdea,
  COLLECTIONS,
  createInviteLinkCallable,
  LIMITS,
  saveVersionCallable,
} from '@couplet/domain';
import type { Page } from '@playwright/test';

import { pressButton } from '../support/editorPage';
import { createTenWriterProject, LONG_NAME, LONG_TITLE } from '../support/longText';
import {
  callAs,
  captureScene,
  createAgreedSplit,
  createFolder,
  createLyrics,
  createProject,
  createUniqueId,
  createUser,
  expect,
  proposeSplitAs,
  setStoredDocument,
  test,
} from '../support/preview';

const LONG_LINE =
  'I wrote it on the window where the rain could read it first, and rubbed it out at every stop';

/** Opens `path` and captures it once `expectedText` shows. */
async function capturePath(
  page: Page,
  name: string,
  path: string,
  expectedText: string
): Promise<void> {
  await page.goto(path);
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScene(page, `long-${name}`);
}

test('a song with ten writers and the longest title', async ({ openApp }) => {
  const { project, writers } = await createTenWriterProject({
    musicalKey: { tonic: 'D', mode: 'minor' },
    bpm: 128,
    genre: 'country',
  });
  const [owner, longNamedWriter] = writers;
  const lines = writers.map((author) => ({ text: LONG_LINE, author }));
  await createLyrics(project.id, owner, [{ kind: 'verse', lines }]);
  await proposeSplitAs(owner, project, { note: LONG_LINE });
  const versionId = createUniqueId();
  await callAs(longNamedWriter, saveVersionCallable, {
    projectId: project.id,
    versionId,
    name: LONG_TITLE,
  });
  const songPath = `/project/${project.id}`;
  const page = await openApp(owner, songPath);
  await openApp(longNamedWriter, songPath);
  await expect(page.getByText('Maximiliana is here')).toBeVisible();
  await captureScene(page, 'long-composition');

  await capturePath(page, 'details', `${songPath}?tab=details`, LONG_NAME);
  await page.getByRole('button', { name: 'Share lyrics' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'long-details-end');
  await page.getByRole('button', { name: `${LONG_NAME}, Co-writer` }).click();
  await captureScene(page, 'long-member-menu');
  await pressButton(page, 'Make owner');
  await expect(page.getByText('Only the owner invites')).toBeVisible();
  await captureScene(page, 'long-transfer');

  await capturePath(page, 'splits', `${songPath}/splits`, '1 of 10 agree');
  await capturePath(page, 'versions', `${songPath}/versions`, '10 lines');
  await capturePath(page, 'version', `${songPath}/versions/${versionId}`, LONG_LINE);
  await capturePath(page, 'reading', `${songPath}/reading`, LONG_LINE);
});

test('an account with the longest names', async ({ openApp }) => {
  const user = await createUser({
    displayName: LONG_NAME,
    handle: createUniqueId().padEnd(LIMITS.handleMaxLength, 'w'),
    role: 'both',
    genres: ['indie', 'folk', 'pop', 'country', 'rock'],
    skills: ['topline', 'lyrics', 'guitar', 'vocals', 'mixing', 'beats'],
    bio: [LONG_LINE, LONG_LINE, LONG_LINE].join('. '),
  });
  const project = await createProject(user, { title: LONG_TITLE });
  await createAgreedSplit(project);
  const folder = await createFolder(user, LONG_TITLE, { projects: [project] });
  await createProject(user, { title: LONG_TITLE, deletedAt: Date.now() });
  const idea = buildTextIdea(createUniqueId(), `${LONG_LINE}\n`.repeat(8), Date.now());
  await setStoredDocument(COLLECTIONS.ideas(user.id), { ...idea, title: LONG_TITLE });
  const page = await openApp(user);

  await capturePath(page, 'folder', `/folder/${folder.id}`, 'Catalog');
  await page.getByRole('button', { name: /^Options for/ }).click();
  await captureScene(page, 'long-song-options');
  await capturePath(page, 'recently-deleted', '/recently-deleted', LONG_TITLE);
  await capturePath(page, 'idea', `/ideas/${idea.id}`, LONG_TITLE);
  await capturePath(page, 'profile', '/profile', LONG_NAME);
  await capturePath(page, 'writer', `/writer/${user.id}`, LONG_NAME);
  await capturePath(page, 'agreements', '/settings/agreements', LONG_TITLE);

  const { code } = await callAs(user, createInviteLinkCallable, {
    projectId: project.id,
  });
  const inviteePage = await openApp(await createUser());
  await capturePath(inviteePage, 'invite-link', `/invite/${code}`, LONG_TITLE);
});
