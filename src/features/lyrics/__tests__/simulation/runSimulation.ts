import { simulateSeed } from './simulateSeed';

const USAGE = 'Usage: npm run simulate -- <seedCount> [firstSeed]';

async function runSimulation(): Promise<void> {
  const [seedCount = NaN, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
    console.error(USAGE);
    process.exitCode = 1;
    return;
  }
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await simulateSeed(seed);
  }
  console.log(`${seedCount} seeds passed, from seed ${firstSeed}.`);
}

// An unhandled rejection prints the error with its seed and exits with code 1.
void runSimulation();
