import {
  captureScene,
  createProject,
  createUser,
  expect,
  test,
} from '../support/preview';

/** The name, path and heading of each screen that no other scene shows without content. */
function listScenes(projectId: string): [string, string, string][] {
  return [
    ['empty-recently-deleted', '/recently-deleted', 'Nothing deleted'],
    ['empty-blocked', '/blocked', 'Nobody is blocked'],
    ['empty-past-notes', '/settings/notes', 'No notes from past songs'],
    ['empty-reading', `/project/${projectId}/reading`, 'No lyrics yet'],
    ['empty-translation', `/project/${projectId}/translation`, 'Nothing to translate'],
    ['missing-folder', '/folder/unknown', 'This folder is gone'],
    ['missing-idea', '/ideas/unknown', 'This idea isn’t here'],
    ['missing-writer', '/writer/unknown', 'This profile isn’t public'],
    ['missing-song', '/project/unknown/splits', 'This song isn’t available'],
  ];
}

test('screens that are empty or whose subject is missing', async ({ openApp }) => {
  const user = await createUser();
  const project = await createProject(user, { title: 'Second Key' });
  const page = await openApp(user);

  for (const [name, path, heading] of listScenes(project.id)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScene(page, name);
  }
});
