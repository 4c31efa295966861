import { removeMemberCallable } from '@couplet/domain';

import {
  callAs,
  createAgreedSplit,
  createLyrics,
  createSharedProject,
  expect,
  goOffline,
  proposeSplitAs,
  readSharedPdf,
  test,
} from '../support/preview';
import { listAgreements } from '../support/splits';
import { fillShares, getButton } from '../support/splitsPage';

const ERROR_COLOR = 'rgb(255, 90, 82)';

test('a 60/30 proposal shows a red total and cannot be saved', async ({ openApp }) => {
  const { project, owner } = await createSharedProject();
  const page = await openApp(owner, `/project/${project.id}/splits`);
  await getButton(page, 'Propose a split').click();

  await fillShares(page, { 'Odile Warren': '60', 'Caleb Ruiz': '30' });

  await expect(page.getByText('90.00%')).toHaveCSS('color', ERROR_COLOR);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await fillShares(page, { 'Caleb Ruiz': '40,0%' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '1 of 2 agree' })).toBeVisible();
});

test('a counter-proposal returns the proposer to pending and keeps export off', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject();
  await proposeSplitAs(owner, project);
  const [ownerPage, cowriterPage] = await Promise.all([
    openApp(owner, `/project/${project.id}/splits`),
    openApp(cowriter, '/inbox'),
  ]);
  const ownerShare = ownerPage.getByTestId(`share-${owner.id}`);
  await expect(ownerShare).toContainText(/Approved.*50\.00%/);

  await cowriterPage.getByText('Split waiting for your approval').click();
  await getButton(cowriterPage, 'Propose change').click();
  await fillShares(cowriterPage, { 'Odile Warren': '45', 'Caleb Ruiz': '55' });
  await getButton(cowriterPage, 'Save').click();

  await expect(ownerShare).toContainText(/Pending.*45\.00%.*was 50\.00/);
  await expect(
    ownerPage.getByRole('button', { name: /^Export split sheet/ })
  ).toBeDisabled();
  await getButton(ownerPage, 'Proposal history').click();
  await expect(ownerPage.getByText('Replaced')).toBeVisible();
});

test('after the last approval, the split sheet has names, shares, times and lyrics', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Kettle <script> & A/B',
  });
  await createLyrics(project.id, owner, [
    {
      kind: 'verse',
      lines: [
        'Kettle on and the radio low',
        { text: 'Frost on the inside pane', author: cowriter },
      ],
    },
  ]);
  await proposeSplitAs(owner, project, {
    shares: { [owner.id]: 6667, [cowriter.id]: 3333 },
  });
  const page = await openApp(cowriter, `/project/${project.id}/splits`);

  await getButton(page, 'Approve my 33.33%').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add credit details/ })
    .click();
  await page.getByRole('textbox', { name: 'IPI name number' }).fill('199');
  await getButton(page, 'Save').click();
  await getButton(page, 'Approve my 33.33%').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Export split sheet').click();

  const { fileName, text, pageTexts } = await readSharedPdf(page);
  const [{ writers }] = await listAgreements(cowriter);
  const [ownerTime, cowriterTime] = writers.map(({ approvedAt }) =>
    new Date(approvedAt).toISOString().slice(0, 19).replace('T', ' ')
  );
  expect(fileName).toBe('Kettle script & A B - Split sheet.pdf');
  expect(pageTexts).toHaveLength(1);
  expect(text).toContain('Kettle <script> & A/B');
  expect(text).toContain(
    `Odile Warren Owner Songwriter Not given ${ownerTime} UTC 66.67%`
  );
  expect(text).toContain(
    `Caleb Ruiz Co-writer Songwriter IPI 00000000199 ${cowriterTime} UTC 33.33%`
  );
  expect(text).toContain('OW Kettle on and the radio low CR Frost on the inside pane');
});

test('an approval stops when the split changes under it', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const { id: baseProposalId } = await proposeSplitAs(owner, project);
  const page = await openApp(cowriter, `/project/${project.id}/splits`);
  await getButton(page, 'Approve my 50.00%').click();

  await proposeSplitAs(owner, project, {
    baseProposalId,
    shares: { [owner.id]: 9000, [cowriter.id]: 1000 },
  });

  await expect(
    page.getByText('just proposed a new split: Odile 90% · Caleb 10%')
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('offline, the buttons say that they need a connection', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  await proposeSplitAs(owner, project);
  const page = await openApp(cowriter, `/project/${project.id}/splits`);
  await expect(getButton(page, 'Approve my 50.00%')).toBeEnabled();

  await goOffline(page);

  await expect(page.getByText('need a connection')).toBeVisible();
  await expect(getButton(page, 'Approve my 50.00%')).toBeDisabled();
  await expect(getButton(page, 'Propose change')).toBeDisabled();
});

test('a removed co-writer stays on the sheet and keeps their agreement', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Kitchen Radio',
  });
  await createLyrics(project.id, cowriter, [
    { kind: 'verse', lines: ['Frost on the inside pane'] },
  ]);
  const { id: baseProposalId } = await createAgreedSplit(project);
  const soloProject = await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });
  await proposeSplitAs(owner, soloProject, { baseProposalId });
  const [ownerPage, cowriterPage] = await Promise.all([
    openApp(owner, `/project/${project.id}?tab=details`),
    openApp(cowriter, '/profile'),
  ]);

  await ownerPage.getByRole('button', { name: /^Export split sheet/ }).click();
  const sheet = await readSharedPdf(ownerPage);
  expect(sheet.text).toMatch(/CR Caleb Ruiz \(no share\).*CR Frost on the inside pane/);

  await getButton(cowriterPage, 'Agreements').click();
  await cowriterPage.getByRole('button', { name: /^Kitchen Radio/ }).click();
  await getButton(cowriterPage, 'Export agreement record').click();
  const record = await readSharedPdf(cowriterPage);
  expect(record.fileName).toMatch(
    /^Kitchen Radio - Agreement record \d{4}-\d\d-\d\d\.pdf$/
  );
  expect(record.text).toMatch(/Caleb Ruiz Co-writer.*50\.00%.*Frost on the inside pane/);
});
