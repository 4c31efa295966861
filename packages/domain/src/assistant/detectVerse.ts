import { sum, sumBy, windowed } from 'es-toolkit';

import { getRhymeKey } from './rhymeKeys';
import { splitSentences } from './sentences';
import { splitReplyBlocks, type ReplyBlock, type VerseCandidate } from './verseLines';
import {
  CONVERSATION_PHRASES,
  CRAFT_TERMS,
  DISCUSSION_TERMS,
  EXERCISE_ANNOUNCEMENTS,
  FIRST_PERSON_PLURAL_WORDS,
  FIRST_PERSON_WORDS,
  INSTRUCTION_OPENINGS,
  LYRIC_IMAGERY,
  TOPIC_OPENINGS,
  VOCATIVES,
} from './vocabulary';
import { countWords, listFoldedWords } from './words';

const VERSE_LINE_COUNT = 3;
const MIN_VERSE_SCORE = 2;
/** Higher, because coaching questions can rhyme by chance. */
const MIN_QUESTION_VERSE_SCORE = 4;
const MIN_LIST_LYRIC_WORD_COUNT = 4;
const LONG_LINE_WORD_COUNT = 15;
const PARAGRAPH_WORD_COUNT = 24;
const RHYME_DISTANCES = [-2, -1, 1, 2];

const ENDING = /[\p{L}\p{N}\p{M}]([^\p{L}\p{N}\p{M}]*)$/u;
const QUESTION_ENDING = /[?？؟;]/;
const STATEMENT_ENDING = /(?<!\.)\.(?!\.)|[!。！।]/;
const COMMA_ENDING = /[,，、،]/;

interface AnalyzedLine extends VerseCandidate {
  foldedText: string;
  /** The punctuation after the last word. */
  ending: string;
  isQuestion: boolean;
  lastWord: string;
  rhymeKey: string;
}

interface ScoredLine extends AnalyzedLine {
  /** Positive when the line reads as sung, negative when it reads as coaching. */
  score: number;
}

function analyzeLine(line: VerseCandidate): AnalyzedLine {
  const words = listFoldedWords(line.text);
  const lastWord = words.at(-1) ?? '';
  const ending = ENDING.exec(line.text)?.[1] ?? '';
  return {
    ...line,
    foldedText: words.join(' '),
    ending,
    // Only Greek asks with a semicolon.
    isQuestion: QUESTION_ENDING.test(
      /[α-ω]/.test(lastWord) ? ending : ending.replace(';', '')
    ),
    lastWord,
    rhymeKey: getRhymeKey(lastWord),
  };
}

function countTrue(conditions: boolean[]): number {
  return conditions.filter(Boolean).length;
}

function checkHasRhyme(
  line: AnalyzedLine,
  neighbours: (AnalyzedLine | undefined)[]
): boolean {
  return neighbours.some(
    (other) => other?.rhymeKey === line.rhymeKey && other.lastWord !== line.lastWord
  );
}

/** Prose ends its lines with its sentences, except in a list of topics. */
function checkIsOpenEnded(line: AnalyzedLine): boolean {
  const isTopic =
    line.isFragment ||
    (line.isListItem &&
      (TOPIC_OPENINGS.test(line.foldedText) ||
        countWords(line.text) < MIN_LIST_LYRIC_WORD_COUNT));
  return isTopic ? COMMA_ENDING.test(line.ending) : !STATEMENT_ENDING.test(line.ending);
}

function scoreLyricEvidence(
  line: AnalyzedLine,
  block: ReplyBlock,
  hasRhyme: boolean
): number {
  const { foldedText } = line;
  const isFirstPerson = FIRST_PERSON_WORDS.test(foldedText);
  const commonScore = countTrue([
    hasRhyme,
    hasRhyme && LYRIC_IMAGERY.test(foldedText),
    VOCATIVES.test(foldedText),
  ]);
  if (line.isQuestion) {
    return commonScore + (isFirstPerson ? 2 : 0);
  }
  return (
    commonScore +
    countTrue([
      isFirstPerson || FIRST_PERSON_PLURAL_WORDS.test(foldedText),
      checkIsOpenEnded(line),
      line.isSetOff || block.hasSectionLabel,
    ])
  );
}

function scoreCoachingEvidence({ text, foldedText }: AnalyzedLine): number {
  const wordCount = countWords(text);
  return sum([
    CRAFT_TERMS.test(foldedText) ? 3 : 0,
    wordCount > PARAGRAPH_WORD_COUNT ? 3 : 0,
    countTrue([
      DISCUSSION_TERMS.test(foldedText),
      CONVERSATION_PHRASES.test(foldedText),
      INSTRUCTION_OPENINGS.test(foldedText) && !FIRST_PERSON_WORDS.test(foldedText),
      wordCount > LONG_LINE_WORD_COUNT,
      splitSentences(text).length > 1,
    ]),
  ]);
}

function scoreLines(block: ReplyBlock): ScoredLine[] {
  const isExercise = EXERCISE_ANNOUNCEMENTS.test(listFoldedWords(block.leadIn).join(' '));
  const lines = block.lines.map(analyzeLine);
  return lines.map((line, index) => {
    const neighbours = RHYME_DISTANCES.map((distance) => lines[index + distance]);
    const score =
      scoreLyricEvidence(line, block, checkHasRhyme(line, neighbours)) -
      scoreCoachingEvidence(line) -
      Number(isExercise);
    return { ...line, score };
  });
}

function checkHasUniformLayout(lines: ScoredLine[]): boolean {
  const layouts = lines.map((line) =>
    [line.isQuestion, line.isListItem, line.isSetOff].join()
  );
  const gaps = lines.slice(1).map((line) => line.isAfterBlankLine);
  return new Set(layouts).size === 1 && new Set(gaps).size === 1;
}

/** A neutral first or last line belongs to the verse only when it is laid out like the others. */
function checkIsVerse(lines: ScoredLine[]): boolean {
  const questionCount = lines.filter((line) => line.isQuestion).length;
  const minScore = questionCount > 1 ? MIN_QUESTION_VERSE_SCORE : MIN_VERSE_SCORE;
  const hasNeutralEdge = lines[0]?.score === 0 || lines.at(-1)?.score === 0;
  return (
    lines.every((line) => line.score >= 0) &&
    (!hasNeutralEdge || checkHasUniformLayout(lines)) &&
    sumBy(lines, (line) => line.score) >= minScore
  );
}

/** Whether more than two consecutive lines of `reply` could be sung. */
export function checkHasVerse(reply: string): boolean {
  return splitReplyBlocks(reply).some((block) =>
    windowed(scoreLines(block), VERSE_LINE_COUNT).some(checkIsVerse)
  );
}
