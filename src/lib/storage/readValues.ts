import type { JsonStorage } from './types';

/** The values of all keys that start with `keyPrefix`, in no particular order. */
export function readValues<Value>(storage: JsonStorage, keyPrefix: string): Value[] {
  return storage.listKeys(keyPrefix).flatMap((key) => storage.read<Value>(key) ?? []);
}
