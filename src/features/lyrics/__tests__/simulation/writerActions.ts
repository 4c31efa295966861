import { isActive, SECTION_KINDS } from '@couplet/domain';
import { randomInt, sample } from 'es-toolkit';

import * as commands from '../../commands';
import { listLines } from '../../stores/lyricsView';
import { typeText } from '../support';
import type { FakePhone } from '../support/FakePhone';
import type { Invariants } from './Invariants';

export interface ActionContext {
  phone: FakePhone;
  invariants: Invariants;
  /** Returns a word that no other call returns. */
  generateWord: () => string;
}

type Action = (context: ActionContext) => void;

const DIRECTIONS = ['up', 'down'] as const;

function defineLineAction(
  run: (
    context: ActionContext,
    line: { id: string; text: string; sectionId: string }
  ) => void
): Action {
  return (context) => {
    const { lyrics } = context.phone;
    const lineId = sample(commands.getOutline(lyrics).flatMap(({ lineIds }) => lineIds));
    if (lineId) {
      run(context, lyrics.getLine(lineId)!);
    } else {
      commands.addSection(lyrics, 'verse');
    }
  };
}

const typeWord = defineLineAction(({ phone, generateWord }, { id, text }) =>
  typeText(phone, id, `${text.slice(-40)} ${generateWord()}`)
);

/** A co-writer's commit reaches the store after the input's last render. */
const typeIntoStaleInput = defineLineAction(
  ({ phone, invariants, generateWord }, line) => {
    phone.receiveSnapshot();
    const current = phone.lyrics.getLine(line.id)!;
    if (!current.hasLocalText && current.text === line.text) {
      invariants.markSeen(phone.uid, line.id, current.rev);
    }
    commands.setLineText(phone.lyrics, {
      lineId: line.id,
      previousText: line.text,
      text: `${line.text.slice(-40)} ${generateWord()}`,
    });
  }
);

const splitLine = defineLineAction(({ phone }, { id, text }) => {
  const offset = randomInt(text.length + 1);
  typeText(phone, id, `${text.slice(0, offset)}\n${text.slice(offset)}`);
});

const pasteSong = defineLineAction(({ phone, generateWord }, { id, text }) => {
  const offset = randomInt(text.length + 1);
  commands.pasteSections(phone.lyrics, { lineId: id, start: offset, end: offset }, [
    { kind: 'verse', lines: [generateWord(), generateWord()] },
    { kind: 'chorus', lines: [generateWord()], hasHeading: true },
  ]);
});

const restoreLine: Action = ({ phone: { lyrics } }) => {
  const line = sample(
    listLines(lyrics.view.getState()).filter((other) => !isActive(other))
  );
  if (line) {
    commands.restoreDeletedLine(lyrics, line.id);
  }
};

const resolveConflict: Action = ({ phone, invariants }) => {
  const conflict = sample(phone.listConflicts());
  if (conflict) {
    for (const [lineId, rev] of Object.entries(conflict.remoteRevByLineId)) {
      invariants.markSeen(phone.uid, lineId, rev);
    }
    commands.resolveConflict(
      phone.lyrics,
      conflict,
      sample(['local', 'remote', 'both'] as const)
    );
  }
};

/** Each action with its relative frequency. */
export const WRITER_ACTIONS: [Action, number][] = [
  [typeWord, 20],
  [typeIntoStaleInput, 3],
  [splitLine, 6],
  [pasteSong, 1],
  [restoreLine, 2],
  [resolveConflict, 8],
  [({ phone }) => commands.undoEdit(phone.lyrics), 4],
  [({ phone }) => commands.redoEdit(phone.lyrics), 2],
  [({ phone }) => commands.addSection(phone.lyrics, sample(SECTION_KINDS)), 1],
  [
    defineLineAction(({ phone }, { id }) =>
      commands.mergeWithPreviousLine(phone.lyrics, id)
    ),
    6,
  ],
  [defineLineAction(({ phone }, { id }) => commands.deleteLine(phone.lyrics, id)), 4],
  [
    defineLineAction(({ phone }, { id }) =>
      commands.moveLine(phone.lyrics, id, sample(DIRECTIONS))
    ),
    4,
  ],
  [
    defineLineAction(({ phone }, { id, sectionId }) =>
      commands.insertLine(phone.lyrics, { sectionId, afterLineId: id })
    ),
    4,
  ],
  ...[
    commands.deleteSection,
    commands.duplicateSection,
    (lyrics: FakePhone['lyrics'], id: string) =>
      commands.moveSection(lyrics, id, sample(DIRECTIONS)),
    (lyrics: FakePhone['lyrics'], id: string) =>
      commands.setSectionKind(lyrics, id, sample(SECTION_KINDS)),
  ].map((runCommand): [Action, number] => [
    defineLineAction(({ phone }, { sectionId }) => runCommand(phone.lyrics, sectionId)),
    1,
  ]),
];
