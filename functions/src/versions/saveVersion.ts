import type { Profile, RequestOf, saveVersionCallable, Version } from '@couplet/domain';

import { readActiveProject, runTransaction } from '../core';
import { readActiveLyrics } from '../lyrics';
import { readVersion, writeVersion } from './versionDocuments';

export async function saveVersion(
  { projectId, versionId, name }: RequestOf<typeof saveVersionCallable>,
  caller: Profile
): Promise<Version> {
  await readActiveProject(projectId, caller.id);
  // Read outside the transaction, which would otherwise block every writer's typing.
  const lyrics = await readActiveLyrics(projectId);
  return runTransaction(
    async (transaction) =>
      (await readVersion(transaction, projectId, versionId)) ??
      writeVersion(
        transaction,
        projectId,
        {
          id: versionId,
          origin: { kind: 'manual', name },
          createdBy: caller.id,
          createdAt: Date.now(),
        },
        lyrics
      )
  );
}
