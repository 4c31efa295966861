import {
  captureScene,
  createSharedProject,
  expect,
  goOffline,
  restartApp,
  test,
} from '../support/preview';

/** Screens whose data is not on the phone until they have been opened once. */
function listScreenPaths(projectId: string): Record<string, string> {
  return {
    composition: `/project/${projectId}`,
    moodboard: `/project/${projectId}?tab=audio`,
    splits: `/project/${projectId}/splits`,
    versions: `/project/${projectId}/versions`,
    translation: `/project/${projectId}/translation`,
    reading: `/project/${projectId}/reading`,
    find: '/find',
    agreements: '/settings/agreements',
    notes: '/settings/notes',
  };
}

test('screens while loading, and offline without a copy', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({
    title: 'Kitchen Radio',
    splitStatus: 'open',
  });
  const screenPaths = Object.entries(listScreenPaths(project.id));
  const page = await openApp(owner);
  await expect(page.getByText(project.title)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(project.title);

  // Leaves every Firestore request unanswered.
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  for (const [name, path] of screenPaths) {
    await restartApp(page, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScene(page, `loading-${name}`);
  }

  await goOffline(page);
  for (const [name, path] of screenPaths) {
    await restartApp(page, path);
    await expect(page.getByText(/offline|connection/i).last()).toBeVisible();
    await captureScene(page, `uncached-${name}`);
  }
});
