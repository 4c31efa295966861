import { simulateSeed } from './simulation/simulateSeed';

const SEED_COUNT = 200;

test(`ten writers converge and lose no text or credit, for ${SEED_COUNT} seeds`, async () => {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    await expect(simulateSeed(seed)).resolves.toBeUndefined();
  }
}, 180_000);
