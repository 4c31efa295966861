import type { ReactElement } from 'react';

/** Components that stay mounted, above every screen, while a user with a profile is signed in. */
export function SessionComponents(): ReactElement {
  return <></>;
}
