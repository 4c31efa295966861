import { LIMITS, type Idea } from '@couplet/domain';
import { router } from 'expo-router';

import { showToast, showUndoToast } from '@/components/ui';
import { getPlayer } from '@/features/media';
import { i18n } from '@/lib/i18n';
import type { Session } from '@/lib/session';

import { saveIdea } from './ideas';

export type CaptureMode = 'audio' | 'lyric';

/** In `audio` mode the screen starts recording as it opens. */
export function openCapture(mode: CaptureMode): void {
  router.navigate(`/capture?mode=${mode}`);
}

export function openIdea(ideaId: string): void {
  router.navigate(`/ideas/${ideaId}`);
}

/** Opens the project on the tab that holds the idea's content. */
export function openIdeaInProject({ kind }: Idea, projectId: string): void {
  router.navigate(
    `/project/${projectId}?tab=${kind === 'audio' ? 'audio' : 'composition'}`
  );
}

export function showIdeaSaved(
  idea: Idea,
  message: string = i18n.t('capture.saved', { ns: 'ideas' })
): void {
  showToast({
    message,
    tone: 'success',
    action: {
      label: i18n.t('capture.open', { ns: 'ideas' }),
      onPress: () => openIdea(idea.id),
    },
  });
}

export function showSongLimit(limit: 'lineLength' | 'lineCount' | 'sectionCount'): void {
  showToast({
    message: i18n.t(`limits.${limit}`, { ns: 'composition', ...LIMITS }),
    tone: 'error',
  });
}

export function showAudioNotCopied(error: unknown): void {
  console.warn('the audio of an idea was not copied to its project', error);
  showToast({
    message: i18n.t('conversion.audioNotCopied', { ns: 'ideas' }),
    tone: 'error',
  });
}

export function deleteIdea(session: Session, idea: Idea): void {
  getPlayer(session).pause();
  saveIdea(session, { ...idea, deletedAt: Date.now() });
  showUndoToast(i18n.t('detail.deleted', { ns: 'ideas' }), () => saveIdea(session, idea));
}
