import {
  buildLyricSections,
  COLLECTIONS,
  restoreVersionCallable,
  saveVersionCallable,
  type LyricSection,
  type RequestOf,
  type Version,
} from '@couplet/domain';

import { flushLyrics } from '@/features/lyrics';
import { callFunction, fetchDocument } from '@/lib/firebase';
import { i18n } from '@/lib/i18n';
import { defineLiveCollection, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

export function defineVersionsQuery(projectId: string): LiveQuery<Version[]> {
  return defineLiveCollection(COLLECTIONS.versions(projectId));
}

export function getVersionName({ origin }: Version): string {
  return origin.kind === 'manual'
    ? origin.name
    : i18n.t(`origins.${origin.kind}`, { ns: 'versions' });
}

export async function fetchVersionLyrics(
  session: Session,
  projectId: string,
  versionId: string
): Promise<LyricSection[]> {
  const snapshot = await fetchDocument(
    session,
    COLLECTIONS.versionSnapshots(projectId),
    versionId
  );
  if (!snapshot) {
    throw new Error(`project ${projectId} has no snapshot for version ${versionId}`);
  }
  return buildLyricSections(snapshot.sections, snapshot.lines);
}

export async function saveVersion(
  session: Session,
  request: RequestOf<typeof saveVersionCallable>
): Promise<void> {
  await flushLyrics(session, request.projectId);
  await callFunction(session, saveVersionCallable, request);
}

export async function restoreVersion(
  session: Session,
  request: RequestOf<typeof restoreVersionCallable>
): Promise<void> {
  await flushLyrics(session, request.projectId);
  await callFunction(session, restoreVersionCallable, request);
}
