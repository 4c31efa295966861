import type { Project } from '@couplet/domain';

import { createFolder, createProject, getTimeDaysAgo } from '../backend';
import type { SeedData } from './seedData';

function buildTimes(ageDays: number): Pick<Project, 'createdAt' | 'updatedAt'> {
  return { createdAt: getTimeDaysAgo(ageDays), updatedAt: getTimeDaysAgo(ageDays) };
}

export async function seedCatalog({ writers: { tess, wren } }: SeedData): Promise<void> {
  const springEp = await createFolder(tess, 'Spring EP', {
    projects: [
      await createProject(tess, {
        title: 'Greenhouse',
        bpm: 88,
        genre: 'indie',
        ...buildTimes(2),
      }),
      await createProject(tess, { title: 'April Rent', genre: 'folk', ...buildTimes(5) }),
    ],
  });
  await createFolder(tess, 'B-sides', {
    parent: springEp,
    projects: [
      await createProject(tess, { title: 'Spare Room Waltz', ...buildTimes(12) }),
    ],
  });
  await createFolder(tess, 'Pitches', {
    projects: [
      await createProject(tess, {
        title: 'County Line Coffee',
        cowriters: [wren],
        genre: 'country',
        ...buildTimes(21),
      }),
    ],
  });
  await createProject(tess, {
    title: 'Paper Lanterns',
    ...buildTimes(40),
    deletedAt: getTimeDaysAgo(6),
    deletedById: tess.id,
  });
}
