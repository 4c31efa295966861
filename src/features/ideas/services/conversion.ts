import {
  findExceededSongLimit,
  getIdeaTitle,
  parseLyrics,
  type AudioIdea,
  type Profile,
} from '@couplet/domain';

import { appendSections } from '@/features/lyrics';
import { readPrivateAsset } from '@/features/media';
import { addPrivateAssetToProject } from '@/features/moodboard';
import { createProject } from '@/features/project';
import type { Session } from '@/lib/session';

import { readIdea, saveIdea } from './ideas';

export type ConversionResult =
  | { status: 'converted'; projectId: string }
  | { status: 'limitExceeded'; limit: 'lineCount' | 'sectionCount' };

/** Works offline. The project gets its own copy, named after the idea. */
export async function addAudioIdeaToProject(
  session: Session,
  idea: AudioIdea,
  projectId: string,
  role: 'mainTrack' | 'board'
): Promise<void> {
  const asset = readPrivateAsset(session, idea.mediaId);
  if (!asset) {
    throw new Error(`mediaId ${idea.mediaId} names no private asset on this phone`);
  }
  await addPrivateAssetToProject(
    session,
    projectId,
    { ...asset, name: idea.title },
    role
  );
}

/**
 * Works offline. It reads the idea from storage and marks it before its first `await`, so a
 * second call returns the same project.
 */
export async function convertIdea(
  session: Session,
  owner: Profile,
  ideaId: string
): Promise<ConversionResult> {
  const idea = readIdea(session, ideaId);
  if (!idea) {
    throw new Error(`ideaId ${ideaId} names no idea`);
  }
  if (idea.convertedProjectId !== null) {
    return { status: 'converted', projectId: idea.convertedProjectId };
  }
  const sections = parseLyrics(idea.text ?? '');
  const limit = findExceededSongLimit(sections);
  if (limit) {
    return { status: 'limitExceeded', limit };
  }

  const projectId = createProject(session, owner, getIdeaTitle(idea));
  saveIdea(session, { ...idea, convertedProjectId: projectId });
  if (idea.kind === 'audio') {
    await addAudioIdeaToProject(session, idea, projectId, 'mainTrack');
  } else {
    appendSections(session, projectId, sections);
  }
  return { status: 'converted', projectId };
}
