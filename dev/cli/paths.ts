import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Generated configuration, bundles and logs. Safe to delete while nothing runs. */
export const TEMPORARY_DIRECTORY = path.join(ROOT_DIRECTORY, 'tmp');

export const DEV_FUNCTIONS_ENTRY_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/functions/index.ts'
);
