import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { removeMemberCallable } from '@couplet/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../../dev/cli/paths';
import { createTenWriterProject } from '../support/longText';
import {
  approveSplitAs,
  callAs,
  captureScene,
  createAgreedSplit,
  createLyrics,
  createProject,
  createSharedProject,
  createUser,
  expect,
  goOffline,
  proposeSplitAs,
  readSharedPdf,
  storeCreditDetails,
  test,
  type SharedPdf,
} from '../support/preview';
import { fillShares, getButton } from '../support/splitsPage';

/** Presses `buttonName` and saves the result as `screenshots/pdf/<name>.pdf`. */
async function capturePdf(
  page: Page,
  name: string,
  buttonName = 'Export split sheet'
): Promise<SharedPdf> {
  await getButton(page, buttonName).click();
  const pdf = await readSharedPdf(page);
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', 'pdf');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.pdf`), pdf.bytes);
  return pdf;
}

test('negotiating a split', async ({ openApp }) => {
  const { owner, cowriter, stranger: producer } = await createSharedProject();
  const project = await createProject(owner, {
    title: 'Kitchen Radio <script> & A/B',
    cowriters: [cowriter, producer],
    bpm: 92,
    genre: 'pop',
  });
  await createLyrics(project.id, owner, [
    {
      kind: 'verse',
      lines: ['Kettle on and the radio low', 'Η θάλασσα θυμάται το όνομά σου'],
    },
    {
      kind: 'chorus',
      lines: [
        { text: '창문에 서리가 내리면', author: cowriter },
        { text: 'الليل طويل والبحر بعيد!', author: producer },
        { text: 'Stay for the shipping news 📻🌊', author: cowriter },
      ],
    },
  ]);
  await storeCreditDetails(cowriter, {
    legalName: 'Caleb A. Ruiz',
    proName: 'SGAE',
    ipiNumber: '00000000297',
    publisher: 'Low Tide Songs',
  });
  const page = await openApp(owner, `/project/${project.id}/splits`);
  await expect(page.getByText('5 lines')).toBeVisible();
  await captureScene(page, 'splits-empty');

  const firstProposal = await proposeSplitAs(owner, project, {
    shares: { [owner.id]: 4500, [cowriter.id]: 3000, [producer.id]: 2500 },
  });
  const proposal = await proposeSplitAs(cowriter, project, {
    baseProposalId: firstProposal.id,
    shares: { [owner.id]: 4000, [cowriter.id]: 3500, [producer.id]: 2500 },
    note: 'The chorus melody came out of my Tuesday demo.',
  });
  await approveSplitAs(producer, project, proposal);
  await expect(page.getByText('2 of 3 agree')).toBeVisible();
  await captureScene(page, 'splits-open');

  await getButton(page, 'Propose change').click();
  await fillShares(page, {
    'Odile Warren': '45',
    'Caleb Ruiz': '25',
    'Sunniva Teague': '20',
  });
  await captureScene(page, 'splits-editor');
  await page.keyboard.press('Escape');

  await getButton(page, 'Proposal history').click();
  await captureScene(page, 'splits-history');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Who wrote what/ }).click();
  await captureScene(page, 'splits-authorship');
  await page.keyboard.press('Escape');

  await getButton(page, 'Approve my 40.00%').click();
  await captureScene(page, 'splits-approval');
  await getButton(page, 'Approve').click();
  await capturePdf(page, 'split-sheet-scripts');
  await captureScene(page, 'splits-agreed');

  await page.goto(`/project/${project.id}?tab=details`);
  await page
    .getByRole('button', { name: /^Export split sheet/ })
    .scrollIntoViewIfNeeded();
  await expect(page.getByText('Agreed by everyone')).toBeVisible();
  await captureScene(page, 'splits-card');

  await page.getByText('Agreed by everyone').click();
  await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: producer.id,
  });
  await expect(page.getByRole('heading', { name: 'Needs a new split' })).toBeVisible();
  await goOffline(page);
  await captureScene(page, 'splits-outdated-offline');
});

test('ten writers and 120 lines', async ({ openApp }) => {
  const { project, writers } = await createTenWriterProject();
  const sections = range(15).map((sectionIndex) => ({
    kind: 'verse' as const,
    lines: range(8).map((lineIndex) => ({
      text: `Platform ${sectionIndex + 1}, and still no train at ${lineIndex + 1}`,
      author: writers[(sectionIndex + lineIndex) % writers.length],
    })),
  }));
  await createLyrics(project.id, writers[0], sections);
  await createAgreedSplit(project);
  const page = await openApp(writers[0], `/project/${project.id}/splits`);

  const { pageTexts } = await capturePdf(page, 'split-sheet-ten-writers');
  const pageIndexesBySection = sections.map(
    ({ lines }) =>
      new Set(
        lines.map(({ text }) =>
          pageTexts.findIndex((pageText) => pageText.includes(text))
        )
      )
  );
  expect(pageIndexesBySection.map(({ size }) => size)).toEqual(sections.map(() => 1));
  expect(pageTexts.at(-1)).toContain('Platform 15');
  await captureScene(page, 'splits-ten-writers');

  await getButton(page, 'Propose change').click();
  await fillShares(page, { 'Omar Webb': '10.005' });
  await captureScene(page, 'splits-editor-ten-writers');

  await fillShares(page, { 'Omar Webb': '9', 'Priya Raman': '11' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Split proposed')).toBeVisible();
  await captureScene(page, 'splits-proposed');
});

test('agreements and credit details', async ({ openApp }) => {
  const owner = await createUser({ displayName: 'Odile Warren' });
  const project = await createProject(owner, { title: 'One Line' });
  await createLyrics(project.id, owner, [
    { kind: 'verse', lines: ['Kettle on and the radio low'] },
  ]);
  const page = await openApp(owner, '/profile');
  await getButton(page, 'Agreements').click();
  await expect(page.getByText('No agreements yet')).toBeVisible();
  await captureScene(page, 'agreements-empty');

  await createAgreedSplit(project);
  await expect(page.getByText('100.00%')).toBeVisible();
  await captureScene(page, 'agreements-list');

  await page.getByRole('button', { name: /^One Line/ }).click();
  await captureScene(page, 'agreements-detail');
  await capturePdf(page, 'agreement-record-one-line', 'Export agreement record');

  await page.goto('/settings/credit-details');
  await page.getByRole('button', { name: /^Performing rights organization/ }).click();
  await captureScene(page, 'credit-details-pro-picker');
  await page.getByRole('radio', { name: 'BMI' }).click();
  await page.getByRole('textbox', { name: 'IPI name number' }).fill('123456789');
  await getButton(page, 'Save').click();
  await expect(page.getByText('That isn’t a valid IPI name number.')).toBeVisible();
  await captureScene(page, 'credit-details');
});
