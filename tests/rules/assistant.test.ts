import {
  COLLECTIONS,
  generateAssistantReplyCallable,
  type AssistantMessage,
} from '@couplet/domain';
import { deleteDoc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import {
  callAs,
  createSharedProject,
  createUniqueId,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  ROLES,
  type SharedProject,
  type TestUser,
} from '../support/rules';

let shared: SharedProject;
let reply: AssistantMessage;

beforeAll(async () => {
  shared = await createSharedProject();
  ({ reply } = await callAs(shared.owner, generateAssistantReplyCallable, {
    projectId: shared.project.id,
    messageId: createUniqueId(),
    text: 'I need a bridge',
  }));
});

function getMessageAs(user: TestUser | null, id = reply.id) {
  return getDocumentAs(user, COLLECTIONS.assistantMessages(shared.owner.id), id);
}

function listMessagesAs(user: TestUser | null) {
  const collection = getCollectionAs(
    user,
    COLLECTIONS.assistantMessages(shared.owner.id)
  );
  return getDocs(query(collection, where('projectId', '==', shared.project.id)));
}

test('a writer lists their own messages', async () => {
  await expectAllowed(listMessagesAs(shared.owner));
});

test.each(NON_OWNER_ROLES)("%s cannot read another writer's messages", async (role) => {
  const user = getUserByRole(shared, role);

  await expectDenied(listMessagesAs(user));
  await expectDenied(getDoc(getMessageAs(user)));
});

test.each(ROLES)('%s cannot write a message', async (role) => {
  const user = getUserByRole(shared, role);

  await expectDenied(setDoc(getMessageAs(user, 'forged'), { ...reply, id: 'forged' }));
  await expectDenied(setDoc(getMessageAs(user), { ...reply, text: 'Changed' }));
  await expectDenied(deleteDoc(getMessageAs(user)));
});

test('a writer cannot reset their rate limit', async () => {
  const { owner } = shared;
  const usageRef = getDocumentAs(
    owner,
    COLLECTIONS.rateLimits(owner.id),
    'assistantReply'
  );

  await expectDenied(setDoc(usageRef, { id: 'assistantReply', requests: [] }));
  await expectDenied(deleteDoc(usageRef));
});
