import type { DraftLine } from '@couplet/domain';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { getLine } from '@/features/lyrics';
import type { Session } from '@/lib/session';

import type { Editor } from '../../stores/editor';
import { hasOnlineCowriter, setCowriterState } from '../../stores/presenceStore';
import { CowriterTracker } from './CowriterTracker';
import {
  deleteOwnPresence,
  subscribeToPresence,
  writeOwnPresence,
} from './presenceDocuments';
import { PresencePublisher } from './PresencePublisher';

/** Exchanges cursors and drafts with the co-writers of one open song. */
export class PresenceConnection {
  private subscriptionId = randomUUID();
  private isPublishScheduled = false;
  private readonly publisher: PresencePublisher;

  constructor(
    private readonly session: Session,
    private readonly projectId: string,
    private readonly editor: Editor
  ) {
    this.publisher = new PresencePublisher({
      readFields: () => ({
        subscriptionId: this.subscriptionId,
        cursor: editor.cursor.getState(),
        draftLine: this.readDraftLine(),
      }),
      write: (fields, writeCount) =>
        writeOwnPresence(session, projectId, { ...fields, writeCount }),
    });
  }

  /** Publishes while online and in the foreground. Returns the function that disconnects. */
  connect(cowriterIds: readonly string[]): () => void {
    const appStateSubscription = AppState.addEventListener('change', () =>
      this.updatePublisher()
    );
    const unsubscribers = [
      ...cowriterIds.map((writerId) => this.trackCowriter(writerId)),
      this.session.connection.subscribe(() => this.updatePublisher()),
      this.editor.cursor.subscribe(() => this.publishEdit()),
    ];
    this.updatePublisher();

    return () => {
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.leave();
    };
  }

  /** One keystroke can move the cursor several times; the microtask makes it one write. */
  private publishEdit(): void {
    if (this.isPublishScheduled || !hasOnlineCowriter(this.editor.presence)) return;
    this.isPublishScheduled = true;
    queueMicrotask(() => {
      this.isPublishScheduled = false;
      this.publisher.publish();
    });
  }

  private readDraftLine(): DraftLine | null {
    const cursor = this.editor.cursor.getState();
    const line = cursor && getLine(this.editor.lyrics, cursor.lineId);
    if (!line?.hasLocalText || line.conflictId !== null) return null;
    const { id, sectionId, position, text, rev } = line;
    return { id, sectionId, position, text, baseRev: rev };
  }

  private updatePublisher(): void {
    if (
      this.session.connection.getState().isOnline &&
      AppState.currentState !== 'background'
    ) {
      this.subscriptionId = randomUUID();
      this.publisher.start();
    } else {
      this.leave();
    }
  }

  private leave(): void {
    this.publisher.stop();
    if (this.session.connection.getState().isOnline) {
      deleteOwnPresence(this.session, this.projectId);
    }
  }

  private trackCowriter(writerId: string): () => void {
    const { presence: store } = this.editor;
    const tracker = new CowriterTracker((state) =>
      setCowriterState(store, writerId, state)
    );
    let answeredSubscriptionId: string | null = null;

    const unsubscribe = subscribeToPresence(this.session, this.projectId, writerId, {
      onSubscribed: () => {
        this.subscriptionId = randomUUID();
        this.publisher.publish();
      },
      onChange: (presence) => {
        tracker.receive(presence);
        if (presence && presence.subscriptionId !== answeredSubscriptionId) {
          answeredSubscriptionId = presence.subscriptionId;
          this.publisher.publish();
        }
      },
    });
    const unsubscribeFromConnection = this.session.connection.subscribe(
      ({ isOnline }) => {
        if (!isOnline) tracker.reset();
      }
    );
    return () => {
      unsubscribe();
      unsubscribeFromConnection();
      tracker.reset();
    };
  }
}
