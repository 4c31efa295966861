import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';

// An unhandled rejection exits with code 1, after esbuild has printed the errors.
void bundleFunctions({
  entryPath: path.join(__dirname, '../src/index.ts'),
  outputDirectory: path.join(__dirname, '../dist'),
});
