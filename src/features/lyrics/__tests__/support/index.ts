import { setLineText } from '../../commands';
import { FakePhone } from './FakePhone';
import { FakeServer } from './FakeServer';

/** Verses by `author`. Sections have the ids `s0`, `s1`…, and each line's id is `l` plus its index. */
export function createServer(verses: string[][]): FakeServer {
  let lineCount = 0;
  return new FakeServer(
    verses.map((texts, index) => ({
      id: `s${index}`,
      kind: 'verse',
      lines: texts.map((text) => ({
        id: `l${lineCount++}`,
        text,
        authorId: 'author',
        lastEditorId: 'author',
        contributorIds: ['author'],
      })),
    }))
  );
}

/** Two offline phones that both have the song. */
export function createSong(verses: string[][]) {
  const server = createServer(verses);
  return { server, ana: new FakePhone('ana', server), ben: new FakePhone('ben', server) };
}

export function typeText({ lyrics }: FakePhone, lineId: string, text: string) {
  return setLineText(lyrics, {
    lineId,
    previousText: lyrics.getLine(lineId)!.text,
    text,
  });
}
