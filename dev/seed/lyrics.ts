import { randomUUID } from 'node:crypto';

import { applyLyricEditsCallable, type Line, type LineContent } from '@couplet/domain';

import { callAs, createLyrics, type SectionFixture, type TestUser } from '../backend';
import type { SeedData } from './seedData';

/** Goes through the callable, so that the line gets its history and credit. */
async function editLine(
  editor: TestUser,
  { projectId, lines }: { projectId: string; lines: Line[] },
  storedText: string,
  changes: Partial<LineContent>
): Promise<void> {
  const line = lines.find(({ text }) => text === storedText);
  if (!line) {
    throw new Error(`project ${projectId} has no line with the text "${storedText}"`);
  }
  const content = { text: line.text, isDeleted: false, baseRev: line.rev, ...changes };
  await callAs(editor, applyLyricEditsCallable, {
    projectId,
    deviceId: 'seed',
    batchId: randomUUID(),
    groups: [[{ type: 'line', id: line.id, content }]],
  });
}

async function seedPorchLight({ writers, songs }: SeedData): Promise<void> {
  const { tess, idris, lucia } = writers;
  const projectId = songs.porchLight.id;
  const rewrittenText = 'The dog still listens for your truck';
  const deletedText = 'I count the moths like falling stars';
  const chorus: SectionFixture = {
    kind: 'chorus',
    lines: [
      { text: 'So I leave the porch light on', author: lucia },
      { text: 'Burning money until dawn', author: lucia },
      'If you’re only passing through',
      { text: 'It’s a little moon for you', author: idris },
    ],
  };
  const { lines } = await createLyrics(projectId, tess, [
    {
      kind: 'verse',
      lines: [
        'Your boots are drying by the stair',
        'Like you just stepped out for air',
        rewrittenText,
        deletedText,
        { text: 'And I’ve been living on that luck', author: idris },
      ],
    },
    chorus,
    {
      kind: 'verse',
      lines: [
        { text: 'The neighbours ask, I say you’re fine', author: idris },
        { text: 'Out working on the county line', author: idris },
        'I’ve changed that bulb a dozen times',
        'It’s cheaper than changing my mind',
      ],
    },
    {
      kind: 'bridge',
      lines: [
        { text: 'One of these nights I’ll reach the switch', author: lucia },
        { text: 'I just can’t tell you which', author: lucia },
      ],
    },
    chorus,
  ]);
  await editLine(idris, { projectId, lines }, rewrittenText, {
    text: 'The dog gets up for every truck',
  });
  await editLine(tess, { projectId, lines }, deletedText, { isDeleted: true });
}

export async function seedLyrics(seedData: SeedData): Promise<void> {
  const { tess, idris, wren, soren } = seedData.writers;
  const { lastFerry, saltAndNeon, slowWeather } = seedData.songs;
  await seedPorchLight(seedData);
  await createLyrics(lastFerry.id, tess, [
    {
      kind: 'verse',
      lines: [
        'They’re stacking chairs at the harbour café',
        'The gulls have all clocked out',
        { text: 'I’ve got a ticket and plenty to say', author: wren },
        { text: 'And a coat full of reasonable doubt', author: wren },
      ],
    },
    {
      kind: 'chorus',
      lines: [
        { text: 'The last ferry leaves at a quarter to ten', author: wren },
        'Ask me to miss it again',
      ],
    },
  ]);
  await createLyrics(saltAndNeon.id, idris, [
    {
      kind: 'verse',
      lines: ['Motel sign with a letter gone', 'Pink on the water all night long'],
    },
    {
      kind: 'prechorus',
      lines: [{ text: 'Don’t rinse the summer off just yet', author: tess }],
    },
    {
      kind: 'chorus',
      lines: [
        'Salt and neon on your skin',
        { text: 'Tide goes out, I’m staying in', author: tess },
      ],
    },
  ]);
  await createLyrics(slowWeather.id, soren, [
    {
      kind: 'verse',
      lines: ['Same grey cloud since Saturday', 'Neither of us moves away'],
    },
  ]);
}
