import {
  COLLECTIONS,
  type Line,
  type LyricDocuments,
  type Section,
} from '@couplet/domain';
import {
  onSnapshot,
  query,
  where,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

import { getCollectionRef } from '@/lib/firebase';
import type { Session } from '@/lib/session';

import { advanceLineCursor, readLineCursor } from './lineCursor';
import { getLyrics } from './lyricsRegistry';

/** Without it, a snapshot that the server confirms unchanged is not reported. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface LyricsListenerOptions {
  session: Session;
  projectId: string;
  /** Called once, when the phone's copy is complete. */
  onComplete: () => void;
  onError: (error: unknown) => void;
}

function listChangedDocuments<Document>(snapshot: QuerySnapshot<Document>): Document[] {
  return snapshot.docChanges().map((change) => change.doc.data());
}

/**
 * Feeds the song's store with its sections and with the lines at or above the cursor. Nothing
 * reaches the store until the server has confirmed both, so a song never shows half loaded.
 */
export class LyricsListener {
  private readonly options: LyricsListenerOptions;
  private readonly unconfirmedKeys = new Set<keyof LyricDocuments>(['sections', 'lines']);
  private received: LyricDocuments = { sections: [], lines: [] };
  /** The result of the lines query, while the server confirms it. */
  private confirmedLines: QuerySnapshot<Line> | null = null;
  private readonly unsubscribeSections: Unsubscribe;
  private unsubscribeLines: Unsubscribe;

  constructor(options: LyricsListenerOptions) {
    this.options = options;
    this.unsubscribeSections = this.listenToSections();
    this.unsubscribeLines = this.listenToLines();
  }

  stop(): void {
    this.unsubscribeSections();
    this.unsubscribeLines();
  }

  private listenToSections(): Unsubscribe {
    const { session, projectId, onError } = this.options;
    return onSnapshot(
      getCollectionRef(session, COLLECTIONS.sections(projectId)),
      LISTEN_OPTIONS,
      (snapshot) => {
        this.received.sections.push(...listChangedDocuments(snapshot));
        this.publishReceived('sections', snapshot);
      },
      onError
    );
  }

  private listenToLines(): Unsubscribe {
    const { session, projectId, onError } = this.options;
    return onSnapshot(
      query(
        getCollectionRef(session, COLLECTIONS.lines(projectId)),
        where('updatedAt', '>=', readLineCursor(session.storage, projectId))
      ),
      LISTEN_OPTIONS,
      (snapshot) => {
        this.received.lines.push(...listChangedDocuments(snapshot));
        this.confirmedLines = snapshot.metadata.fromCache ? null : snapshot;
        this.publishReceived('lines', snapshot);
      },
      onError
    );
  }

  private publishReceived(
    key: keyof LyricDocuments,
    { metadata }: QuerySnapshot<Line | Section>
  ): void {
    const { session, projectId, onComplete } = this.options;
    const isFirstConfirmation = !metadata.fromCache && this.unconfirmedKeys.delete(key);
    if (this.unconfirmedKeys.size > 0) {
      return;
    }
    getLyrics(session, projectId).receiveDocuments(this.received);
    this.received = { sections: [], lines: [] };
    this.narrowLinesQuery();
    if (isFirstConfirmation) {
      onComplete();
    }
  }

  private narrowLinesQuery(): void {
    const { session, projectId } = this.options;
    const updateTimes =
      this.confirmedLines?.docs.map((line): number => line.get('updatedAt')) ?? [];
    if (advanceLineCursor(session.storage, projectId, updateTimes)) {
      this.confirmedLines = null;
      this.unsubscribeLines();
      this.unsubscribeLines = this.listenToLines();
    }
  }
}
