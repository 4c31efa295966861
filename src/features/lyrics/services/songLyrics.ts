import type { Line } from '@couplet/domain';

import type { Session } from '@/lib/session';

import { pasteSections, resolveConflict } from '../commands';
import { listCachedProjectIds, type Lyrics } from '../stores/Lyrics';
import { selectLyricSections } from '../stores/lyricsView';
import type { CommandResult, PastedSection, VisibleLine } from '../types';
import { getLyrics, getLyricsWithoutCaching } from './lyricsRegistry';

export function getLine(lyrics: Lyrics, lineId: string): VisibleLine | undefined {
  return lyrics.getLine(lineId);
}

/** The line as the server last reported it, without local edits. */
export function getStoredLine(lyrics: Lyrics, lineId: string): Line | undefined {
  return lyrics.view.getState().stored.getLine(lineId);
}

export function sendLyricsNow(lyrics: Lyrics): void {
  lyrics.sendNow();
}

/** Resolves once the server has answered the song's pending edits. Rejects when it cannot. */
export function flushLyrics(session: Session, projectId: string): Promise<void> {
  return session.mutationQueue.flush(projectId);
}

/** Adds sections after those in the phone's copy. The song need not be open. */
export function appendSections(
  session: Session,
  projectId: string,
  sections: PastedSection[]
): CommandResult {
  return pasteSections(getLyrics(session, projectId), null, sections);
}

/** The text of every song that was opened on this phone, by project id. */
export function readCachedLyricTexts(session: Session): Map<string, string> {
  return new Map(
    listCachedProjectIds(session.storage).map((projectId) => [
      projectId,
      selectLyricSections(getLyricsWithoutCaching(session, projectId).view.getState())
        .flatMap((section) => section.lines.map(({ text }) => text))
        .join('\n'),
    ])
  );
}

/** Resolves every conflict of the song in favour of the stored text. */
export function discardUnresolvedLyrics(session: Session, projectId: string): void {
  const lyrics = getLyrics(session, projectId);
  for (const conflict of lyrics.view.getState().conflicts) {
    resolveConflict(lyrics, conflict, 'remote');
  }
}
