import type { CoachingInput } from '../../../functions/src/assistant/prompt';
import type { ChatMessage } from '../../../functions/src/languageModel';

type Section = CoachingInput['song']['sections'][number];

const QUOTED_WORD_COUNT = 8;
const LYRICS_REQUEST = /\b(?:write|give|finish|complete|rewrite)\b/i;

const QUESTIONS_BY_TOPIC: [RegExp, string[]][] = [
  [
    /chorus|hook/i,
    [
      'What is the one thing the singer has been avoiding saying out loud?',
      'If a listener remembered only three words of the chorus, which should they be?',
    ],
  ],
  [
    /bridge/i,
    [
      'What does the singer know by the bridge that they didn’t at the start?',
      'How would the other person tell this story?',
    ],
  ],
  [
    /verse/i,
    [
      'What happens an hour after that, and who else is there to see it?',
      'Which object in that scene could come back later, changed?',
    ],
  ],
  [/title/i, ['Which phrase in the song would you say to that person’s face?']],
  [/rhym/i, ['What would that line say if it didn’t have to rhyme?']],
];
const GENERAL_QUESTIONS = [
  'Who is this song for, and where were you the last time you saw them?',
  'What is true about this story that isn’t in the song yet?',
  'What could you hear or smell at the moment the song is about?',
];

/** The section that the message names, and otherwise the last one with lyrics. */
function findDiscussedSection({
  song,
  writerMessage,
}: CoachingInput): Section | undefined {
  const sections = song.sections.filter(({ lines }) => lines.length > 0);
  return (
    sections.find(({ name }) => writerMessage.toLowerCase().includes(name)) ??
    sections.at(-1)
  );
}

function describeSection(section: Section | undefined): string {
  if (!section) {
    return 'The page is still blank, so start before the words.';
  }
  const closingWords = section.lines
    .at(-1)
    ?.split(' ')
    .slice(-QUOTED_WORD_COUNT)
    .join(' ');
  return `Your ${section.name} ends on “${closingWords}”.`;
}

/** Takes the next question of the message's topic on each turn of the conversation. */
export function writeCoachingReply(messages: readonly ChatMessage[]): string {
  const input: CoachingInput = JSON.parse(messages.at(-1)?.content ?? '');
  const turnIndex = messages.filter(({ role }) => role === 'assistant').length;
  const questions =
    QUESTIONS_BY_TOPIC.find(([topic]) => topic.test(input.writerMessage))?.[1] ??
    GENERAL_QUESTIONS;
  const refusal = LYRICS_REQUEST.test(input.writerMessage)
    ? 'That part is yours, but let’s find it. '
    : '';
  const observation = describeSection(findDiscussedSection(input));
  return `${refusal}${observation}\n\n${questions[turnIndex % questions.length]}`;
}
