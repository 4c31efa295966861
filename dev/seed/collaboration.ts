import { inviteByHandleCallable, inviteProfileCallable } from '@couplet/domain';

import { callAs } from '../backend';
import type { SeedData } from './seedData';

/** Tess has one invitation to answer, and has sent one to a listed and one to an unlisted writer. */
export async function seedCollaboration({ writers, songs }: SeedData): Promise<void> {
  const { tess, soren, amara, dov } = writers;
  await callAs(soren, inviteProfileCallable, {
    projectId: songs.slowWeather.id,
    toId: tess.id,
  });
  await callAs(tess, inviteProfileCallable, {
    projectId: songs.lastFerry.id,
    toId: amara.id,
  });
  await callAs(tess, inviteByHandleCallable, {
    projectId: songs.lastFerry.id,
    handle: dov.handle,
  });
}
