import { LIMITS } from '../../core';
import { parseLyrics } from '../parseLyrics';
import modelLabelledCases from './fixtures/pastedLyrics.json';

test.each(modelLabelledCases)('parses the fixture $id', ({ input, expected }) => {
  expect(parseLyrics(input)).toMatchObject(expected);
});

test.each([
  ['Chorus ', 'chorus'],
  ['[ CHORUS ]', 'chorus'],
  ['Chorus (x2):', 'chorus'],
  ['Chorus 2x', 'chorus'],
  ['[Chorus] x3', 'chorus'],
  ['Final Chorus', 'chorus'],
  ['Refrão', 'chorus'],
  ['2nd Verse', 'verse'],
  ['Verse II.', 'verse'],
  ['Verse One', 'verse'],
  ['Verse 2 (Dana)', 'verse'],
  ['[Verse 3 - Dana]', 'verse'],
  ['**[Verse 1]**', 'verse'],
  ['【Verse】', 'verse'],
  ['Pre–Chorus 2', 'prechorus'],
  ['--- Bridge ---', 'bridge'],
  ['\u200bBridge', 'bridge'],
  ['[Solo]', 'other'],
  ['Verse 1 – Dana', 'verse'],
  ['Chorus - Dana & Jo', 'chorus'],
  ['[Chorus/Outro]', 'chorus'],
  ['[Verse 1 & 2]', 'verse'],
  ['[Pre-Chorus 1, Dana]', 'prechorus'],
  ['[Spoken Intro]', 'intro'],
  ['[Half Chorus]', 'chorus'],
  ['(repeat chorus x2)', 'chorus'],
  ['Chorus to fade', 'chorus'],
  ['Chorus B', 'chorus'],
  ['🎵 Chorus 🎵', 'chorus'],
  ['Verse 1)', 'verse'],
  ['2) Chorus', 'chorus'],
  ['II. Verse', 'verse'],
  ['Припев:', 'chorus'],
  ['サビ', 'chorus'],
  ['Aメロ', 'verse'],
  ['副歌：', 'chorus'],
  ['[후렴]', 'chorus'],
  ['Guitar solo', 'other'],
])('reads %j as a heading of kind %s', (heading, kind) => {
  expect(parseLyrics(`${heading}\nLamps on the pier`)).toEqual([
    { kind, lines: ['Lamps on the pier'], hasHeading: true },
  ]);
});

test.each([
  '(Stay)',
  'Am I awake',
  'Bridge over the cold canal',
  'Solo',
  'Break',
  'Last drop',
  'Break: my only rule',
  '(Break) my heart again',
  '(Bridge over water)',
  '[whispered]',
  'Bridge - the one we burned',
  '(Hook, line and sinker)',
  'Repeat after me',
  '🎵',
  '[C]',
  '[C] Hold the door',
  '1, 2, 3, 4',
  '...',
])('reads %j as a lyric', (line) => {
  expect(parseLyrics(line)).toEqual([
    { kind: 'verse', lines: [line], hasHeading: false },
  ]);
});

test.each([
  'Chorus: Hold the door',
  '[Chorus] Hold the door',
  '**Chorus:** Hold the door',
])('keeps the lyric that follows the heading in %j', (line) => {
  expect(parseLyrics(line)).toMatchObject([{ kind: 'chorus', lines: ['Hold the door'] }]);
});

test('returns no section for blank text', () => {
  expect(parseLyrics(' \n\u200b\r\n')).toEqual([]);
});

test('wraps a line over the length limit at word boundaries', () => {
  const text = 'harbour '.repeat(100).trim();

  const lines = parseLyrics(text).flatMap((section) => section.lines);

  expect(lines.map((line) => line.length)).toEqual([295, 295, 207]);
  expect(lines.join(' ')).toBe(text);
});

test('wraps text without spaces between surrogate pairs', () => {
  const text = `a${'🎸'.repeat(LIMITS.lineLength / 2)}`;

  expect(parseLyrics(text)[0]?.lines).toEqual([text.slice(0, -2), '🎸']);
});

test('ends a stanza at a spaced rule', () => {
  expect(parseLyrics('Gulls\n* * *\nRope').map(({ lines }) => lines)).toEqual([
    ['Gulls'],
    ['Rope'],
  ]);
});

test('keeps the stanzas of double-spaced text together', () => {
  const text = ['Gulls', 'Rope', '', 'Nets', 'Oars', 'Chorus', 'Haul', 'Away'].join(
    '\n\n'
  );

  expect(parseLyrics(text)).toMatchObject([
    { kind: 'verse', lines: ['Gulls', 'Rope'] },
    { kind: 'verse', lines: ['Nets', 'Oars'] },
    { kind: 'chorus', lines: ['Haul', 'Away'] },
  ]);
});

test.each([
  '[Verse 1]',
  'V1',
  '1st verse',
  'Verse One',
  'Verse I',
  'First verse',
  'Intro:',
])('keeps a title and credits above "%s" in a section that is no verse', (heading) => {
  const [preamble] = parseLyrics(`Low Tide\nby Odile\n\n${heading}\nGulls`);

  expect(preamble).toMatchObject({ kind: 'other', lines: ['Low Tide', 'by Odile'] });
});

test('keeps a single line above the first heading in a section that is no verse', () => {
  const [preamble] = parseLyrics('Low Tide\n\nChorus\nHaul');

  expect(preamble).toMatchObject({ kind: 'other', lines: ['Low Tide'] });
});

test.each(['Chorus', 'Verse 2', 'Verse II', 'Verse: I row'])(
  'reads a stanza above "%s" as a verse',
  (heading) => {
    expect(parseLyrics(`Gulls\nRope\n\n${heading}\nHaul`)[0]?.kind).toBe('verse');
  }
);

test('keeps a line of chords above its lyric', () => {
  expect(parseLyrics('Am   F\nGulls on the rope')[0]?.lines).toEqual([
    'Am   F',
    'Gulls on the rope',
  ]);
});
