/** The Web Storage interface, which libraries that serialize their own values expect. */
interface StringStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** Synchronous storage of JSON values: a write is on disk when the call returns. */
export interface JsonStorage {
  read: <Value>(key: string) => Value | undefined;
  write: (key: string, value: unknown) => void;
  remove: (key: string) => void;
  listKeys: (prefix: string) => string[];
  clear: () => void;
  stringStorage: StringStorage;
}
