interface ObjectContent {
  mime: string;
  byteCount: number;
}

interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

/** Stores media files by key. Phones transfer them directly, through expiring URLs. */
export interface ObjectStorage {
  /** The URL accepts one PUT body of exactly `content`'s type and size. */
  signUpload: (key: string, content: ObjectContent) => Promise<SignedUpload>;
  signDownload: (key: string) => Promise<string>;
  /** Resolves to `null` when the object does not exist. */
  getByteCount: (key: string) => Promise<number | null>;
  copyObject: (sourceKey: string, targetKey: string) => Promise<void>;
  /** Succeeds also when the object does not exist. */
  removeObject: (key: string) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
}
