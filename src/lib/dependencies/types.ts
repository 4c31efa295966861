import type { FirebaseConnection } from '@/lib/firebase';
import type { LocalFiles, MediaStore } from '@/lib/media';
import type { PdfExporter } from '@/lib/pdf';

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface SocialSignIn {
  /** Opens Google's sign-in page. Resolves to `null` when the user cancels. */
  requestGoogleIdToken: () => Promise<string | null>;
}

/** What differs between the production, development and test entry points. */
export interface AppDependencies {
  firebase: FirebaseConnection;
  connectivity: Connectivity;
  localFiles: LocalFiles;
  mediaStore: MediaStore;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  pdf: PdfExporter;
  /** Returns the content of a bundled UTF-8 asset. */
  readAssetText: (assetModule: number) => Promise<string>;
  /** `null` when no provider is configured. */
  socialSignIn: SocialSignIn | null;
}
