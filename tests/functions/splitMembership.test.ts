import {
  acceptInvitationCallable,
  COLLECTIONS,
  deleteAccountCallable,
  leaveProjectCallable,
  removeMemberCallable,
  transferOwnershipCallable,
  type Project,
} from '@couplet/domain';

import {
  approveSplitAs,
  callAs,
  createAgreedSplit,
  createSharedProject,
  expectRefusal,
  listStoredDocuments,
  proposeSplitAs,
  reloadProject,
  type SharedProject,
  type TestUser,
} from '../support/functions';
import { inviteUser } from '../support/invitations';
import { listAgreements, listProposals } from '../support/splits';

async function joinProject(project: Project, user: TestUser): Promise<void> {
  await inviteUser(project, user);
  await callAs(user, acceptInvitationCallable, { projectId: project.id });
}

function removeCowriter({ project, owner, cowriter }: SharedProject): Promise<Project> {
  return callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });
}

const MEMBER_CHANGES: [string, (shared: SharedProject) => Promise<unknown>][] = [
  ['a join', ({ project, stranger }) => joinProject(project, stranger)],
  [
    'a leave',
    ({ project, cowriter }) =>
      callAs(cowriter, leaveProjectCallable, { projectId: project.id }),
  ],
  ['a removal', removeCowriter],
  ['an account deletion', ({ cowriter }) => callAs(cowriter, deleteAccountCallable, {})],
];

describe.each(MEMBER_CHANGES)('%s', (_description, changeMembers) => {
  test('supersedes the open proposal', async () => {
    const shared = await createSharedProject();
    await proposeSplitAs(shared.owner, shared.project);

    await changeMembers(shared);

    expect(await listProposals(shared.project)).toMatchObject([{ status: 'superseded' }]);
    expect(await reloadProject(shared.project)).toMatchObject({
      splitStatus: 'outdated',
      pendingApproverIds: [],
    });
  });

  test('outdates an agreed split and leaves the agreement as it was', async () => {
    const shared = await createSharedProject();
    await createAgreedSplit(shared.project);
    const [agreement] = await listAgreements(shared.owner);

    await changeMembers(shared);

    expect(await reloadProject(shared.project)).toMatchObject({
      splitStatus: 'outdated',
    });
    expect(await listAgreements(shared.owner)).toEqual([agreement]);
  });
});

test('a member change before any proposal leaves the status at none', async () => {
  const shared = await createSharedProject();

  expect(await removeCowriter(shared)).toMatchObject({ splitStatus: 'none' });
});

test('the split stays outdated when the same people are members again', async () => {
  const shared = await createSharedProject();
  await createAgreedSplit(shared.project);
  await removeCowriter(shared);

  await joinProject(shared.project, shared.cowriter);

  expect(await reloadProject(shared.project)).toMatchObject({ splitStatus: 'outdated' });
});

test('an ownership transfer leaves the split agreed', async () => {
  const { project, owner, cowriter } = await createSharedProject();
  await createAgreedSplit(project);

  await callAs(owner, transferOwnershipCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });

  expect(await reloadProject(project)).toMatchObject({ splitStatus: 'agreed' });
});

test('refuses an approval after a join', async () => {
  const { project, owner, cowriter, stranger } = await createSharedProject();
  const proposal = await proposeSplitAs(owner, project);
  await joinProject(project, stranger);

  await expectRefusal(approveSplitAs(cowriter, project, proposal), 'splitSuperseded');
});

test('an approval racing a new member leaves the split outdated', async () => {
  const { project, owner, cowriter, stranger } = await createSharedProject();
  const proposal = await proposeSplitAs(owner, project);
  await inviteUser(project, stranger);

  const [approval] = await Promise.allSettled([
    approveSplitAs(cowriter, project, proposal),
    callAs(stranger, acceptInvitationCallable, { projectId: project.id }),
  ]);

  expect(await reloadProject(project)).toMatchObject({
    splitStatus: 'outdated',
    pendingApproverIds: [],
  });
  expect(await listAgreements(owner)).toHaveLength(
    approval.status === 'fulfilled' ? 1 : 0
  );
});

test('a removed co-writer keeps their agreement when the owner takes 100 percent', async () => {
  const shared = await createSharedProject();
  const { id: baseProposalId } = await createAgreedSplit(shared.project);
  const soloProject = await removeCowriter(shared);

  await proposeSplitAs(shared.owner, soloProject, { baseProposalId });

  expect(await listAgreements(shared.cowriter)).toMatchObject([
    { writers: [{ basisPoints: 5000 }, { basisPoints: 5000 }] },
  ]);
});

test('an agreement and its lyrics outlast the purge of the project', async () => {
  const shared = await createSharedProject();
  await createAgreedSplit(shared.project);
  await removeCowriter(shared);

  await callAs(shared.owner, deleteAccountCallable, {});

  expect(await reloadProject(shared.project)).toBeUndefined();
  expect(await listAgreements(shared.cowriter)).toHaveLength(1);
  expect(
    await listStoredDocuments(COLLECTIONS.agreementLyrics(shared.cowriter.id))
  ).toHaveLength(1);
});
