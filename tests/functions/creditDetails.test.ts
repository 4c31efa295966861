import {
  EMPTY_CREDIT_DETAILS,
  getCreditDetailsCallable,
  leaveProjectCallable,
} from '@couplet/domain';

import {
  callAs,
  createAgreedSplit,
  createSharedProject,
  expectRefusal,
  proposeSplitAs,
  storeCreditDetails,
} from '../support/functions';
import { listAgreements } from '../support/splits';

async function createAgreedProject() {
  const shared = await createSharedProject();
  const proposal = await createAgreedSplit(shared.project);
  return {
    ...shared,
    request: { projectId: shared.project.id, proposalId: proposal.id },
  };
}

test('returns details that were added after the agreement', async () => {
  const { owner, cowriter, request } = await createAgreedProject();
  await storeCreditDetails(cowriter, { proName: 'SGAE' });

  expect(await callAs(owner, getCreditDetailsCallable, request)).toEqual({
    [owner.id]: EMPTY_CREDIT_DETAILS,
    [cowriter.id]: { ...EMPTY_CREDIT_DETAILS, proName: 'SGAE' },
  });
});

test('leaves the stored agreement unchanged', async () => {
  const { owner, cowriter, request } = await createAgreedProject();
  const agreements = await listAgreements(owner);
  await storeCreditDetails(cowriter, { proName: 'SGAE' });

  await callAs(owner, getCreditDetailsCallable, request);

  expect(await listAgreements(owner)).toEqual(agreements);
});

test('refuses a stranger', async () => {
  const { stranger, request } = await createAgreedProject();

  await expectRefusal(callAs(stranger, getCreditDetailsCallable, request), 'notMember');
});

test('refuses a proposal that is still open', async () => {
  const { project, owner } = await createSharedProject();
  const proposal = await proposeSplitAs(owner, project);
  const request = { projectId: project.id, proposalId: proposal.id };

  await expectRefusal(
    callAs(owner, getCreditDetailsCallable, request),
    'splitSuperseded'
  );
});

test('refuses once a member has left', async () => {
  const { project, owner, cowriter, request } = await createAgreedProject();
  await callAs(cowriter, leaveProjectCallable, { projectId: project.id });

  await expectRefusal(
    callAs(owner, getCreditDetailsCallable, request),
    'splitSuperseded'
  );
});
