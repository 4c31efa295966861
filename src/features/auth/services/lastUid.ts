import { createJsonStorage } from '@/lib/storage';

const STORE_ID = 'device';
const LAST_UID_KEY = 'lastSignedInUid';

export function readLastUid(): string | null {
  return createJsonStorage(STORE_ID).read<string | null>(LAST_UID_KEY) ?? null;
}

export function writeLastUid(uid: string | null): void {
  createJsonStorage(STORE_ID).write(LAST_UID_KEY, uid);
}
