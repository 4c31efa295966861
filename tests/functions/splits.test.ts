import { COLLECTIONS, LIMITS, type SharesByMemberId } from '@couplet/domain';

import {
  approveSplitAs,
  createAgreedSplit,
  createLyrics,
  createProject,
  createSharedProject,
  createUniqueId,
  createUser,
  expectRefusal,
  listStoredDocuments,
  proposeSplitAs,
  reloadProject,
  storeCreditDetails,
} from '../support/functions';
import { createProjectWithMembers } from '../support/invitations';
import { listAgreements, listProposals } from '../support/splits';

describe('proposeSplit', () => {
  test('approves for the proposer and waits for everyone else', async () => {
    const { project, owner, cowriter } = await createSharedProject();

    const proposal = await proposeSplitAs(owner, project);

    expect(proposal.approvals).toEqual({
      [owner.id]: { decision: 'approved', decidedAt: proposal.createdAt },
      [cowriter.id]: { decision: 'pending' },
    });
    expect(await reloadProject(project)).toMatchObject({
      splitStatus: 'open',
      pendingApproverIds: [cowriter.id],
    });
  });

  test('accepts 33.33 + 33.33 + 33.34', async () => {
    const { project, owner } = await createProjectWithMembers(3);
    const [firstId, secondId, thirdId] = project.memberIds;
    const shares = { [firstId]: 3333, [secondId]: 3333, [thirdId]: 3334 };

    expect(await proposeSplitAs(owner, project, { shares })).toMatchObject({ shares });
  });

  test.each([
    ['a share of 0', 10_000, 0],
    ['a negative share', 10_500, -500],
    ['a third decimal', 6666.7, 3333.3],
    ['a total of 90.00', 6000, 3000],
    ['a total of 100.01', 5001, 5000],
    ['shares as text', '5000', '5000'],
  ])('refuses %s', async (_description, ownerShare, cowriterShare) => {
    const { project, owner, cowriter } = await createSharedProject();
    const shares = {
      [owner.id]: ownerShare,
      [cowriter.id]: cowriterShare,
    } as SharesByMemberId;

    await expectRefusal(proposeSplitAs(owner, project, { shares }), 'invalidRequest');
  });

  test.each([null, [10_000], 'all'])('refuses %j as shares', async (shares: unknown) => {
    const { project, owner } = await createSharedProject();

    await expectRefusal(
      proposeSplitAs(owner, project, { shares: shares as SharesByMemberId }),
      'invalidRequest'
    );
  });

  test('refuses shares that omit a member', async () => {
    const { project, owner } = await createSharedProject();

    await expectRefusal(
      proposeSplitAs(owner, project, { shares: { [owner.id]: 10_000 } }),
      'splitMembersMismatch'
    );
  });

  test('refuses a share for someone who is not a member', async () => {
    const { project, owner, cowriter, stranger } = await createSharedProject();
    const shares = { [owner.id]: 4000, [cowriter.id]: 4000, [stranger.id]: 2000 };

    await expectRefusal(
      proposeSplitAs(owner, project, { shares }),
      'splitMembersMismatch'
    );
  });

  test('refuses a note over the limit', async () => {
    const { project, owner } = await createSharedProject();
    const note = 'a'.repeat(LIMITS.shortTextLength + 1);

    await expectRefusal(proposeSplitAs(owner, project, { note }), 'invalidRequest');
  });

  test('refuses a first proposal by a co-writer', async () => {
    const { project, cowriter } = await createSharedProject();

    await expectRefusal(proposeSplitAs(cowriter, project), 'notOwner');
  });

  test('refuses a stranger', async () => {
    const { project, stranger } = await createSharedProject();

    await expectRefusal(proposeSplitAs(stranger, project), 'notMember');
  });

  test('refuses a deleted project', async () => {
    const { project, owner } = await createSharedProject({ deletedAt: Date.now() });

    await expectRefusal(proposeSplitAs(owner, project), 'projectDeleted');
  });

  test('a counter-proposal supersedes the open proposal and resets the approvals', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const { id: baseProposalId } = await proposeSplitAs(owner, project);

    await proposeSplitAs(cowriter, project, {
      baseProposalId,
      shares: { [owner.id]: 4500, [cowriter.id]: 5500 },
    });

    expect(await listProposals(project)).toMatchObject([
      { status: 'superseded', approvals: { [cowriter.id]: { decision: 'countered' } } },
      {
        status: 'open',
        approvals: {
          [owner.id]: { decision: 'pending' },
          [cowriter.id]: { decision: 'approved' },
        },
      },
    ]);
  });

  test('refuses a counter to a superseded proposal with the new figures', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const { id: baseProposalId } = await proposeSplitAs(owner, project);
    const latestProposal = await proposeSplitAs(owner, project, { baseProposalId });

    await expect(
      proposeSplitAs(cowriter, project, { baseProposalId })
    ).rejects.toMatchObject({
      details: { reason: 'splitSuperseded', latestProposal },
    });
  });

  test('a repeated request creates one proposal', async () => {
    const { project, owner } = await createSharedProject();
    const proposalId = createUniqueId();
    const proposal = await proposeSplitAs(owner, project, { proposalId });

    await proposeSplitAs(owner, project, { proposalId });

    expect(await listProposals(project)).toEqual([proposal]);
  });

  test('a proposal after an agreement reopens the split and keeps the approved one', async () => {
    const { project, cowriter } = await createSharedProject();
    const agreedProposal = await createAgreedSplit(project);

    await proposeSplitAs(cowriter, project, { baseProposalId: agreedProposal.id });

    expect(await reloadProject(project)).toMatchObject({ splitStatus: 'open' });
    expect(await listProposals(project)).toContainEqual(agreedProposal);
  });

  test('the proposal of an only writer is agreed at once', async () => {
    const owner = await createUser();
    const project = await createProject(owner);

    await proposeSplitAs(owner, project);

    expect(await listAgreements(owner)).toMatchObject([
      { writers: [{ basisPoints: 10_000 }] },
    ]);
  });
});

describe('approveSplit', () => {
  test('leaves the proposal open until the last approval', async () => {
    const { project, owner } = await createProjectWithMembers(3);
    const [, secondId, thirdId] = project.memberIds;
    const proposal = await proposeSplitAs(owner, project);

    await approveSplitAs({ id: secondId }, project, proposal);

    expect(await reloadProject(project)).toMatchObject({
      splitStatus: 'open',
      pendingApproverIds: [thirdId],
    });
    expect(await listAgreements(owner)).toEqual([]);
  });

  test('the last approval marks the project agreed', async () => {
    const { project } = await createSharedProject();

    await createAgreedSplit(project);

    expect(await reloadProject(project)).toMatchObject({
      splitStatus: 'agreed',
      pendingApproverIds: [],
    });
  });

  test('the last approval gives each member the agreement with credit details', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    await storeCreditDetails(cowriter, { proName: 'SGAE', ipiNumber: '00000000199' });

    await createAgreedSplit(project, {
      shares: { [owner.id]: 6000, [cowriter.id]: 4000 },
    });

    const agreements = await listAgreements(owner);
    expect(agreements).toMatchObject([
      {
        title: project.title,
        writers: [
          { displayName: 'Odile Warren', memberRole: 'owner', basisPoints: 6000 },
          {
            displayName: 'Caleb Ruiz',
            memberRole: 'cowriter',
            basisPoints: 4000,
            creditDetails: { proName: 'SGAE', ipiNumber: '00000000199' },
          },
        ],
      },
    ]);
    expect(await listAgreements(cowriter)).toEqual(agreements);
  });

  test('the last approval saves the lyrics as a version and with each copy', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    await createLyrics(project.id, owner, [{ kind: 'verse', lines: ['Kettle on'] }]);

    await createAgreedSplit(project);

    expect(await listStoredDocuments(COLLECTIONS.versions(project.id))).toMatchObject([
      { origin: { kind: 'agreement' }, lineCount: 1 },
    ]);
    expect(
      await listStoredDocuments(COLLECTIONS.agreementLyrics(cowriter.id))
    ).toMatchObject([
      { sections: [{ lines: [{ text: 'Kettle on', authorId: owner.id }] }] },
    ]);
  });

  test('a repeated approval changes nothing', async () => {
    const { project, cowriter } = await createSharedProject();
    const proposal = await createAgreedSplit(project);

    await approveSplitAs(cowriter, project, proposal);

    expect(await listProposals(project)).toEqual([proposal]);
    expect(await listAgreements(cowriter)).toHaveLength(1);
  });

  test('refuses a superseded proposal with the new figures', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const proposal = await proposeSplitAs(owner, project);
    const latestProposal = await proposeSplitAs(owner, project, {
      baseProposalId: proposal.id,
      shares: { [owner.id]: 9000, [cowriter.id]: 1000 },
    });

    await expect(approveSplitAs(cowriter, project, proposal)).rejects.toMatchObject({
      details: { reason: 'splitSuperseded', latestProposal },
    });
  });

  test('refuses a stranger', async () => {
    const { project, owner, stranger } = await createSharedProject();
    const proposal = await proposeSplitAs(owner, project);

    await expectRefusal(approveSplitAs(stranger, project, proposal), 'notMember');
  });

  test('two last approvals at once create one agreement', async () => {
    const { project, owner } = await createProjectWithMembers(3);
    const proposal = await proposeSplitAs(owner, project);

    await Promise.all(
      project.memberIds.slice(1).map((id) => approveSplitAs({ id }, project, proposal))
    );

    expect(await listAgreements(owner)).toHaveLength(1);
  });

  test('an approval racing a counter-proposal never counts toward the new figures', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const proposal = await proposeSplitAs(owner, project);

    const [approval] = await Promise.allSettled([
      approveSplitAs(cowriter, project, proposal),
      proposeSplitAs(owner, project, {
        baseProposalId: proposal.id,
        shares: { [owner.id]: 9000, [cowriter.id]: 1000 },
      }),
    ]);

    const isApprovalFirst = approval.status === 'fulfilled';
    expect(await listProposals(project)).toMatchObject([
      { status: isApprovalFirst ? 'approved' : 'superseded' },
      { status: 'open', approvals: { [cowriter.id]: { decision: 'pending' } } },
    ]);
    expect(await listAgreements(cowriter)).toHaveLength(isApprovalFirst ? 1 : 0);
    expect(await reloadProject(project)).toMatchObject({ splitStatus: 'open' });
  });
});
