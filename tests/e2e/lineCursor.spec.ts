import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { getLineInput } from '../support/editorPage';
import { replaceLineAs } from '../support/lyricEdits';
import {
  createLyrics,
  createSharedProject,
  expect,
  restartApp,
  test,
  type OpenApp,
} from '../support/preview';

const LINE_COUNT = 30;

/** A co-writer's change to yesterday's song moves the owner's cursor past its other lines. */
async function openSongWithAdvancedCursor(openApp: OpenApp) {
  const { project, owner, cowriter } = await createSharedProject();
  const lines = range(1, LINE_COUNT + 1).map((number) => `Buoy ${number}`);
  const yesterday = subDays(Date.now(), 1).getTime();
  await createLyrics(project.id, owner, [{ kind: 'verse', lines }], yesterday);
  const replaceLine = (previousText: string, text: string) =>
    replaceLineAs(cowriter, project.id, { previousText, text });
  const path = `/project/${project.id}`;
  const page = await openApp(owner, path);
  await expect(getLineInput(page, 'Verse, line 1')).toHaveValue('Buoy 1');
  await replaceLine('Buoy 1', 'Bell 1');
  await expect(getLineInput(page, 'Verse, line 1')).toHaveValue('Bell 1');
  return { page, path, replaceLine };
}

test('a change to a line below the cursor arrives live', async ({ openApp }) => {
  const { page, replaceLine } = await openSongWithAdvancedCursor(openApp);

  await replaceLine('Buoy 2', 'Bell 2');

  await expect(getLineInput(page, 'Verse, line 2')).toHaveValue('Bell 2');
});

test('a reopened song holds its old lines and those changed meanwhile', async ({
  openApp,
}) => {
  const { page, path, replaceLine } = await openSongWithAdvancedCursor(openApp);
  await restartApp(page, '/');
  await replaceLine('Buoy 2', 'Bell 2');

  await restartApp(page, path);

  await expect(getLineInput(page, 'Verse, line 2')).toHaveValue('Bell 2');
  await expect(getLineInput(page, 'Verse, line 3')).toHaveValue('Buoy 3');
});
