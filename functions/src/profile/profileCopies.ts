import { COLLECTIONS, type Profile, type Project } from '@couplet/domain';
import { chunk } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';

import { getCollectionRef, getDocumentRef, readDocuments, runTransaction } from '../core';

/** Bounds how many projects one transaction locks. */
const PROJECTS_PER_TRANSACTION = 50;

/** Every project in which `uid` is a participant, as a current member or not. */
export function listCreditingProjects(uid: string): Promise<Project[]> {
  return readDocuments(
    getCollectionRef(COLLECTIONS.projects).where('participantIds', 'array-contains', uid)
  );
}

async function updateParticipantNames({ id: uid, displayName }: Profile): Promise<void> {
  const outdatedRefs = (await listCreditingProjects(uid))
    .filter(({ participants }) => participants[uid]?.displayName !== displayName)
    .map(({ id }) => getDocumentRef(COLLECTIONS.projects, id));
  const namePath = new FieldPath('participants', uid, 'displayName');

  for (const refs of chunk(outdatedRefs, PROJECTS_PER_TRANSACTION)) {
    await runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...refs)) {
        if (snapshot.get(namePath) !== undefined) {
          transaction.update(snapshot.ref, namePath, displayName);
        }
      }
    });
  }
}

function updatePendingInvitations(profile: Profile): Promise<void> {
  const pending = getCollectionRef(COLLECTIONS.invitations).where(
    'status',
    '==',
    'pending'
  );
  return runTransaction(async (transaction) => {
    const sent = await transaction.get(pending.where('fromId', '==', profile.id));
    const received = await transaction.get(pending.where('toId', '==', profile.id));
    for (const { ref } of sent.docs) {
      transaction.update(ref, { fromName: profile.displayName });
    }
    for (const { ref } of received.docs) {
      transaction.update(ref, {
        toHandle: profile.handle,
        toName: profile.searchable ? profile.displayName : null,
      });
    }
  });
}

/** Runs on every save, so that saving again completes a run that failed midway. */
export async function updateProfileCopies(profile: Profile): Promise<void> {
  await updateParticipantNames(profile);
  await updatePendingInvitations(profile);
}
