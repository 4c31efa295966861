import { COLLECTIONS } from '@couplet/domain';
import { getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import {
  createLyrics,
  createSharedProject,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  ROLES,
  type SharedProject,
} from '../support/rules';

// project.test.ts covers plain reads and writes of sections, lines and lineRevisions.

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

test("denies a line's own author a direct edit", async () => {
  const { project, cowriter } = shared;
  const { lines } = await createLyrics(project.id, cowriter, [
    { kind: 'verse', lines: ['One'] },
  ]);
  const ref = getDocumentAs(cowriter, COLLECTIONS.lines(project.id), lines[0]!.id);

  await expectDenied(updateDoc(ref, { text: 'Two', rev: 2 }));
});

test("allows a co-writer to query one line's revisions", async () => {
  const revisions = getCollectionAs(
    shared.cowriter,
    COLLECTIONS.lineRevisions(shared.project.id)
  );

  await expectAllowed(getDocs(query(revisions, where('lineId', '==', 'line'))));
});

test.each(ROLES)('denies %s any access to receipts', async (role) => {
  const user = getUserByRole(shared, role);
  const id = `${user?.id}.phone`;
  const ref = getDocumentAs(user, COLLECTIONS.lyricReceipts(shared.project.id), id);

  await expectDenied(getDoc(ref));
  await expectDenied(setDoc(ref, { id }));
});
