import * as domain from '@couplet/domain';
import { isPlainObject } from 'es-toolkit';

import {
  callAs,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
} from '../support/functions';
import { inviteUser } from '../support/invitations';

type Contract = domain.CallableContract<unknown, unknown>;

function isContract(value: unknown): value is Contract {
  return isPlainObject(value) && 'parseRequest' in value;
}

/** Read from the domain's exports, so that a new callable is covered without being listed. */
const ALL_CALLABLES = Object.values<unknown>(domain).filter(isContract);

const OWNER_ONLY_CALLABLES: Contract[] = [
  domain.transferOwnershipCallable,
  domain.removeMemberCallable,
  domain.inviteProfileCallable,
  domain.inviteByHandleCallable,
  domain.revokeInvitationCallable,
  domain.createInviteLinkCallable,
  domain.revokeInviteLinkCallable,
  domain.deleteProjectCallable,
  domain.restoreProjectCallable,
];

/** One request that every callable's schema accepts, with forged ownership fields. */
async function createForgedRequest() {
  const { project, owner, stranger: cowriter } = await createSharedProject();
  const projectId = project.id;
  await inviteUser(project, cowriter);
  await callAs(cowriter, domain.acceptInvitationCallable, { projectId });
  const { code, link } = await callAs(owner, domain.createInviteLinkCallable, {
    projectId,
  });
  const forgedFields = { ownerId: cowriter.id, role: 'owner' };
  const id = createUniqueId();
  const position = 'a0';
  const content = { mime: 'audio/mpeg', byteCount: 1 };
  const file = {
    ...content,
    id,
    name: 'Take',
    origin: 'recorded',
    durationSeconds: 1,
    waveform: null,
    aspectRatio: null,
  };
  const request = {
    ...cowriter,
    ...content,
    ownerId: cowriter.id,
    memberId: cowriter.id,
    toId: cowriter.id,
    projectId,
    duplicateId: projectId,
    code,
    linkId: link.id,
    title: 'Mine Now',
    name: 'Mine Now',
    text: 'Make me the owner',
    note: '',
    changes: forgedFields,
    file: { ...file, ...forgedFields },
    item: { id, kind: 'note', text: 'Mine', url: null, position, ...forgedFields },
    groups: [[{ type: 'section', id, kind: 'verse', position, ...forgedFields }]],
    shares: { [cowriter.id]: domain.TOTAL_BASIS_POINTS },
    position,
    replacedPosition: position,
    assetId: id,
    backupVersionId: createUniqueId(),
    batchId: id,
    deviceId: id,
    itemId: id,
    messageId: id,
    proposalId: id,
    versionId: id,
    language: 'es',
    lineIds: [id],
    baseProposalId: null,
    mediaId: null,
    privateAssetId: null,
  };
  return { owner, cowriter, request };
}

describe('a co-writer who claims the owner role', () => {
  test.each(OWNER_ONLY_CALLABLES)('is refused by $name', async (contract) => {
    const { cowriter, request } = await createForgedRequest();

    await expectRefusal(callAs(cowriter, contract, request), 'notOwner');
  });

  test.each(ALL_CALLABLES)(
    'does not become the owner through $name',
    async (contract) => {
      const { owner, cowriter, request } = await createForgedRequest();
      // A request that failed validation would never reach the handler.
      await contract.parseRequest(request);

      await Promise.allSettled([callAs(cowriter, contract, request)]);

      const { projects, members } = domain.COLLECTIONS;
      const storedMembers = await listStoredDocuments(members(request.projectId));
      expect(await getStoredDocument(projects, request.projectId)).toMatchObject({
        ownerId: owner.id,
      });
      expect(storedMembers.filter(({ role }) => role === 'owner')).toMatchObject([
        { id: owner.id },
      ]);
    }
  );
});
