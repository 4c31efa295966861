import type { ReactElement } from 'react';

import { IdeaMaintenance } from '@/features/ideas';
import { RefusedChangeNotifier } from '@/features/sync';

/** Components that stay mounted, above every screen, while a user with a profile is signed in. */
export function SessionComponents(): ReactElement {
  return (
    <>
      <RefusedChangeNotifier />
      <IdeaMaintenance />
    </>
  );
}
