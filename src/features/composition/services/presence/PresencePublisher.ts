import type { Presence } from '@couplet/domain';
import throttle from 'es-toolkit/compat/throttle';

export const PRESENCE_THROTTLE_MS = 100;
export const HEARTBEAT_INTERVAL_MS = 10_000;

/** Firestore queues writes without limit, so a slow network would replay old keystrokes. */
const MAX_UNACKNOWLEDGED_WRITE_COUNT = 2;

type PresenceFields = Omit<Presence, 'id' | 'writeCount'>;

interface PublisherOptions {
  readFields: () => PresenceFields;
  /** Settles when the server has answered. Must not reject. */
  write: (fields: PresenceFields, writeCount: number) => Promise<void>;
}

/** Limits the rate of one member's presence writes. Each write carries the latest state. */
export class PresencePublisher {
  private heartbeatTimer: ReturnType<typeof setInterval> | null = null;
  private writeCount = 0;
  private unacknowledgedWriteCount = 0;
  private hasDeferredWrite = false;

  private readonly writeThrottled = throttle(() => this.write(), PRESENCE_THROTTLE_MS);

  constructor(private readonly options: PublisherOptions) {}

  start(): void {
    this.heartbeatTimer ??= setInterval(() => this.publish(), HEARTBEAT_INTERVAL_MS);
    this.publish();
  }

  stop(): void {
    if (this.heartbeatTimer !== null) clearInterval(this.heartbeatTimer);
    this.heartbeatTimer = null;
    this.writeThrottled.cancel();
  }

  /** Does nothing while stopped. */
  publish(): void {
    if (this.heartbeatTimer !== null) this.writeThrottled();
  }

  private write(): void {
    this.hasDeferredWrite =
      this.unacknowledgedWriteCount >= MAX_UNACKNOWLEDGED_WRITE_COUNT;
    if (this.hasDeferredWrite) return;

    this.writeCount += 1;
    this.unacknowledgedWriteCount += 1;
    void this.options.write(this.options.readFields(), this.writeCount).then(() => {
      this.unacknowledgedWriteCount -= 1;
      if (this.hasDeferredWrite) this.publish();
    });
  }
}
