import type { Project } from '@couplet/domain';

import { createProject, createUser, type TestUser } from './backend';

/** As long as `LIMITS.displayNameLength` allows. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

/** As long as `LIMITS.titleLength` allows. */
export const LONG_TITLE =
  'Everything I Meant to Tell You on the Night Bus Home from the Wedding of a Friend We Both Lost Touch';

const TEN_NAMES = [
  'Odile Warren',
  LONG_NAME,
  'Omar Webb',
  'Δανάη Παππά',
  '김하늘',
  'ليلى حداد',
  'Caleb Ruiz',
  'Sunniva Teague',
  'Jo',
  'Priya Raman',
];

/** `writers[0]` is the owner, and `writers[1]` has `LONG_NAME`. */
export async function createTenWriterProject(
  fields: Partial<Project> = {}
): Promise<{ project: Project; writers: TestUser[] }> {
  const writers = await Promise.all(
    TEN_NAMES.map((displayName) => createUser({ displayName, role: 'both' }))
  );
  const [owner, ...cowriters] = writers;
  const project = await createProject(owner, { title: LONG_TITLE, cowriters, ...fields });
  return { project, writers };
}
