import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';
import { writeLockFile } from './writeLockFile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

// An unhandled rejection exits with code 1, after esbuild has printed the errors.
void bundleFunctions({
  entryPath: path.join(__dirname, '../src/index.ts'),
  outputDirectory: OUTPUT_DIRECTORY,
}).then(() => writeLockFile(OUTPUT_DIRECTORY));
