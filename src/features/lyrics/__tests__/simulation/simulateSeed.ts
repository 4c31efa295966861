import { applyLyricEditsCallable, type LyricDocuments } from '@couplet/domain';
import { randomInt, range, sample, sumBy } from 'es-toolkit';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { resolveConflict } from '../../commands';
import type { SentBatch } from '../../stores/outbox';
import { createServer } from '../support';
import { FakePhone } from '../support/FakePhone';
import { Invariants } from './Invariants';
import { WRITER_ACTIONS } from './writerActions';

const WRITER_COUNT = 10;
const STEP_COUNT = 200;
const RANDOM_RANGE = 2 ** 30;

function sampleWeighted<Item>(weightedItems: [Item, number][]): Item {
  let remainder = randomInt(sumBy(weightedItems, (item) => item[1]));
  return weightedItems.find((item) => (remainder -= item[1]) < 0)![0];
}

class Simulation {
  private readonly server = createServer([
    ['one a', 'two b', 'three c'],
    ['four d', 'five e'],
  ]);
  private readonly invariants = new Invariants(this.server);
  readonly phones = range(WRITER_COUNT).map(
    (index) => new FakePhone(`w${index}`, this.server)
  );
  private readonly pastRequests: { uid: string; batch: SentBatch }[] = [];
  private readonly pastSnapshots: LyricDocuments[] = [this.server.readDocuments()];
  private wordCount = 0;

  private readonly events: [(phone: FakePhone) => unknown, number][] = [
    [(phone) => this.runWriterAction(phone), 40],
    [(phone) => phone.queue.resume(), 12],
    [(phone) => phone.deliverResponse(), 16],
    [(phone) => phone.deliverRequest(), 6],
    [(phone) => phone.receiveSnapshot(), 12],
    [(phone) => phone.sync(), 4],
    [(phone) => phone.dropConnection(), 3],
    [(phone) => phone.restart(), 2],
    [(phone) => (phone.storage.remainingWriteCount = randomInt(4)), 2],
    [(phone) => this.receiveDelayedSnapshot(phone), 3],
    [() => this.repeatPastRequest(), 3],
  ];

  async run(): Promise<void> {
    for (let step = 0; step < STEP_COUNT; step += 1) {
      // Some writers are busier than others, so that their edits pile up between syncs.
      const phone =
        this.phones[Math.min(randomInt(WRITER_COUNT), randomInt(WRITER_COUNT))]!;
      await sampleWeighted(this.events)(phone);
      if (phone.storage.hasLostWrite) {
        phone.restart();
      }
      if (phone.openRequest) {
        this.pastRequests.push({ uid: phone.uid, batch: phone.openRequest.batch });
      }
    }
    await this.validatePastRequest();

    this.phones.forEach((phone) => (phone.storage.remainingWriteCount = Infinity));
    await this.syncPhones();
    this.invariants.assertNoTextLost();
    for (const phone of this.phones) {
      phone
        .listConflicts()
        .forEach((conflict) => resolveConflict(phone.lyrics, conflict, 'remote'));
    }
    await this.syncPhones();
    this.invariants.assertNoTextLost();
    this.invariants.assertReplicasMatch(this.phones);
  }

  private runWriterAction(phone: FakePhone): void {
    const { invariants } = this;
    const generateWord = () => `word${(this.wordCount += 1)}`;
    invariants.markScreenSeen(phone);
    invariants.trackCommand(phone, () =>
      sampleWeighted(WRITER_ACTIONS)({ phone, invariants, generateWord })
    );
  }

  private receiveDelayedSnapshot(phone: FakePhone): void {
    phone.lyrics.receiveDocuments(sample(this.pastSnapshots));
    this.pastSnapshots.push(this.server.readDocuments());
  }

  private repeatPastRequest(): void {
    const request = sample(this.pastRequests);
    if (request) {
      this.server.handleRequest(request.uid, request.batch);
    }
  }

  /** One request only, because the schema is slow. A callable sends `undefined` as `null`. */
  private async validatePastRequest(): Promise<void> {
    const request = {
      ...sample(this.pastRequests)?.batch,
      projectId: 'p',
      deviceId: 'd',
    };
    const json = JSON.stringify(request, (_key, value) => value ?? null);
    await applyLyricEditsCallable.parseRequest(JSON.parse(json));
  }

  private async syncPhones(): Promise<void> {
    for (const phone of this.phones) {
      await phone.sync();
    }
    this.phones.forEach((phone) => phone.receiveSnapshot());
  }
}

/** Rejects with an error that names the seed. `Math.random` is seeded, for the position jitter too. */
export async function simulateSeed(seed: number): Promise<void> {
  const generator = xoroshiro128plus(seed).jump!();
  const originalRandom = Math.random;
  Math.random = () =>
    unsafeUniformIntDistribution(0, RANDOM_RANGE - 1, generator) / RANDOM_RANGE;
  const simulation = new Simulation();
  try {
    await simulation.run();
  } catch (error) {
    throw new Error(`seed ${seed} failed: ${error}`, { cause: error });
  } finally {
    simulation.phones.forEach((phone) => phone.queue.pause());
    Math.random = originalRandom;
  }
}
