import {
  createLyrics,
  createSharedProject,
  expect,
  goOffline,
  goOnline,
  test,
} from '../support/preview';

const FIRST_LINE = { name: 'Verse, line 1', exact: true };

test('a restore keeps the words of a co-writer who is typing', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  await createLyrics(project.id, owner, [{ kind: 'verse', lines: ['Kettle on'] }]);
  const ownerPage = await openApp(owner, `/project/${project.id}`);
  const cowriterPage = await openApp(cowriter, `/project/${project.id}`);
  const cowriterLine = cowriterPage.getByRole('textbox', FIRST_LINE);

  await ownerPage.getByRole('button', { name: 'Save version' }).click();
  await ownerPage.getByRole('textbox', { name: 'Version name' }).fill('First draft');
  await ownerPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(ownerPage.getByText('Version saved')).toBeVisible();

  await cowriterLine.fill('Kettle off');
  await ownerPage.getByRole('tab', { name: 'Details' }).click();
  await ownerPage.getByRole('button', { name: /^Versions/ }).click();
  await ownerPage.getByRole('button', { name: /^First draft/ }).click();
  await ownerPage.getByRole('tab', { name: 'Compare with now' }).click();
  await expect(ownerPage.getByText('off', { exact: true })).toBeVisible();

  await goOffline(cowriterPage);
  await cowriterLine.fill('Kettle off the boil');
  await ownerPage.getByRole('button', { name: 'Restore this version' }).click();
  await ownerPage.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(ownerPage.getByRole('textbox', FIRST_LINE)).toHaveValue('Kettle on');
  await goOnline(cowriterPage);

  await expect(
    cowriterPage.getByRole('button', { name: 'Choose a take for Verse, line 1' })
  ).toBeVisible();
  await expect(cowriterLine).toHaveValue('Kettle off the boil');
});
