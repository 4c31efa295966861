import { COLLECTIONS, CREDIT_DETAILS_ID, type CreditDetails } from '@couplet/domain';

import { defineOwnCollection, saveOwnDocument } from '@/lib/queries';
import type { Session } from '@/lib/session';

export const creditSettingsCollection = defineOwnCollection({
  mutationType: 'saveCreditDetails',
  getCollection: COLLECTIONS.creditSettings,
  getUserText: ({ details }) => Object.values(details).filter(Boolean).join('\n'),
});

export function saveCreditDetails(session: Session, details: CreditDetails): void {
  saveOwnDocument(session, creditSettingsCollection, { id: CREDIT_DETAILS_ID, details });
}

export function flushCreditDetails(session: Session): Promise<void> {
  const { mutation } = creditSettingsCollection;
  return session.mutationQueue.flush(
    mutation.getOrderingKey({ id: CREDIT_DETAILS_ID, document: null })
  );
}
