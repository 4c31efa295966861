import { COLLECTIONS, type Project } from '@couplet/domain';
import type { Locator, Page } from '@playwright/test';

import { pressButton } from '../support/editorPage';
import {
  captureScene,
  createSharedProject,
  expect,
  goOffline,
  restartApp,
  test,
} from '../support/preview';
import {
  refuseFirestoreReads,
  restrictQueryCache,
  stallFirestore,
} from '../support/preview/firestoreFaults';

interface Scene {
  name: string;
  path: string;
  /** Opens the sheet that the scene shows. */
  buttonName?: string;
  skippedStateName?: string;
}

/** Scenes that need the same data before they request their own. */
interface SceneGroup {
  name: string;
  cachedPaths: string[];
  /** Matches the requests for the data at `cachedPaths`. */
  allowedPattern?: RegExp;
  listScenes: (project: Project) => Scene[];
}

interface LoadState {
  name: string;
  applyFault: (page: Page, group: SceneGroup) => Promise<void>;
  getIndicator: (page: Page) => Locator;
}

const SCENE_GROUPS: SceneGroup[] = [
  {
    name: 'first start',
    cachedPaths: [],
    listScenes: () => [{ name: 'start', path: '/' }],
  },
  {
    name: 'account screens',
    cachedPaths: [COLLECTIONS.profiles.path],
    allowedPattern: /documents\/profiles\//,
    listScenes: ({ id }) => [
      { name: 'catalog', path: '/' },
      { name: 'search', path: '/search' },
      { name: 'folder', path: '/folder/unknown' },
      { name: 'recently-deleted', path: '/recently-deleted' },
      { name: 'ideas', path: '/ideas' },
      { name: 'idea', path: '/ideas/unknown' },
      { name: 'find', path: '/find' },
      // A refused read means a hidden profile, which `missing-writer` shows.
      { name: 'writer', path: '/writer/unknown', skippedStateName: 'error' },
      { name: 'inbox', path: '/inbox' },
      { name: 'blocked', path: '/blocked' },
      { name: 'agreements', path: '/settings/agreements' },
      { name: 'credit-details', path: '/settings/credit-details' },
      { name: 'past-notes', path: '/settings/notes' },
      { name: 'delete-account', path: '/settings/delete-account' },
      { name: 'song', path: `/project/${id}` },
    ],
  },
  {
    name: 'song screens',
    cachedPaths: [COLLECTIONS.profiles.path, COLLECTIONS.projects.path],
    allowedPattern: /documents\/profiles\/|"collectionId":"projects"/,
    listScenes: ({ id }) => [
      { name: 'composition', path: `/project/${id}` },
      { name: 'moodboard', path: `/project/${id}?tab=audio` },
      { name: 'assistant', path: `/project/${id}?tab=details`, buttonName: 'Assistant' },
      { name: 'splits', path: `/project/${id}/splits` },
      { name: 'versions', path: `/project/${id}/versions` },
      { name: 'version', path: `/project/${id}/versions/unknown` },
      { name: 'translation', path: `/project/${id}/translation` },
      { name: 'reading', path: `/project/${id}/reading` },
    ],
  },
];

const LOAD_STATES: LoadState[] = [
  {
    name: 'loading',
    applyFault: stallFirestore,
    getIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    name: 'uncached',
    applyFault: goOffline,
    getIndicator: (page) => page.getByText(/offline|connection/i),
  },
  {
    name: 'error',
    applyFault: (page, { allowedPattern }) => refuseFirestoreReads(page, allowedPattern),
    getIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
];

for (const group of SCENE_GROUPS) {
  for (const state of LOAD_STATES) {
    test(`${group.name}: ${state.name}`, async ({ openApp }) => {
      const { project, owner } = await createSharedProject({
        title: 'Kitchen Radio',
        splitStatus: 'open',
      });
      const page = await openApp(owner);
      await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain(project.title);
      await restrictQueryCache(page, group.cachedPaths);
      await state.applyFault(page, group);

      const scenes = group
        .listScenes(project)
        .filter(({ skippedStateName }) => skippedStateName !== state.name);
      for (const { name, path, buttonName } of scenes) {
        await restartApp(page, path);
        if (buttonName) await pressButton(page, buttonName);
        await expect.soft(state.getIndicator(page).last(), name).toBeVisible();
        await captureScene(page, `${state.name}-${name}`);
      }
    });
  }
}
