import {
  COLLECTIONS,
  CREDIT_DETAILS_ID,
  LIMITS,
  removeMemberCallable,
  type CreditDetails,
  type SplitProposal,
} from '@couplet/domain';
import { deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import {
  callAs,
  createAccount,
  createAgreedSplit,
  createSharedProject,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  ROLES,
  type Caller,
  type SharedProject,
} from '../support/rules';

const DETAILS: CreditDetails = {
  legalName: 'Odile Warren',
  proName: 'BMI',
  ipiNumber: '00000000199',
  publisher: '',
};

let shared: SharedProject;
let proposal: SplitProposal;

beforeAll(async () => {
  shared = await createSharedProject();
  proposal = await createAgreedSplit(shared.project);
});

describe('splitProposals', () => {
  const getProposalAs = (role: (typeof ROLES)[number]) =>
    getDocumentAs(
      getUserByRole(shared, role),
      COLLECTIONS.splitProposals(shared.project.id),
      proposal.id
    );

  test.each(['owner', 'cowriter'] as const)('allows a read by %s', async (role) => {
    await expectAllowed(getDoc(getProposalAs(role)));
  });

  test.each(['stranger', 'signedOut'] as const)('denies a read by %s', async (role) => {
    await expectDenied(getDoc(getProposalAs(role)));
  });

  test.each(ROLES)('denies a change of shares by %s', async (role) => {
    await expectDenied(
      updateDoc(getProposalAs(role), { shares: { [shared.owner.id]: 10_000 } })
    );
  });
});

describe.each(['splitAgreements', 'agreementLyrics'] as const)('%s', (name) => {
  const getOwnerCopyAs = (role: (typeof ROLES)[number]) =>
    getDocumentAs(
      getUserByRole(shared, role),
      COLLECTIONS[name](shared.owner.id),
      String(proposal.agreementId)
    );

  test('allows a removed member to read their own copy', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    await createAgreedSplit(project);
    await callAs(owner, removeMemberCallable, {
      projectId: project.id,
      memberId: cowriter.id,
    });

    const copies = await getDocs(
      getCollectionAs(cowriter, COLLECTIONS[name](cowriter.id))
    );

    expect(copies.size).toBe(1);
  });

  test.each(NON_OWNER_ROLES)('denies a read of the owner’s copy by %s', async (role) => {
    await expectDenied(getDoc(getOwnerCopyAs(role)));
  });

  test.each(ROLES)('denies a write by %s', async (role) => {
    await expectDenied(setDoc(getOwnerCopyAs(role), { id: proposal.agreementId }));
  });

  test('denies a delete by the copy’s owner', async () => {
    await expectDenied(deleteDoc(getOwnerCopyAs('owner')));
  });
});

describe('credit details', () => {
  const getDetailsAs = (user: Caller | null, { id }: Caller = shared.owner) =>
    getDocumentAs(user, COLLECTIONS.creditSettings(id), CREDIT_DETAILS_ID);
  const setting = { id: CREDIT_DETAILS_ID, details: DETAILS };

  test('allows a write by their owner', async () => {
    await expectAllowed(setDoc(getDetailsAs(shared.owner), setting));
  });

  test.each(NON_OWNER_ROLES)('denies a read by %s', async (role) => {
    await expectDenied(getDoc(getDetailsAs(getUserByRole(shared, role))));
  });

  test.each(NON_OWNER_ROLES)('denies a write by %s', async (role) => {
    await expectDenied(setDoc(getDetailsAs(getUserByRole(shared, role)), setting));
  });

  test('denies a write by an account without a profile', async () => {
    const account = await createAccount();

    await expectDenied(setDoc(getDetailsAs(account, account), setting));
  });

  test.each([
    ['an IPI number that is not 11 digits', { ipiNumber: '199' }],
    ['a legal name over the limit', { legalName: 'a'.repeat(LIMITS.titleLength + 1) }],
    ['a publisher that is not text', { publisher: 1 }],
    ['an unknown field', { basisPoints: 10_000 }],
  ])('denies %s', async (_description, fields) => {
    await expectDenied(
      setDoc(getDetailsAs(shared.owner), {
        ...setting,
        details: { ...DETAILS, ...fields },
      })
    );
  });
});
