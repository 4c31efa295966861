/** Common words that the rules miscount. A plural in -s follows its singular. */
const WORDS_BY_COUNT = {
  1: `ache aisle drawer hmm isle mm ne'er o'er pier priest shh`,
  2: `antique argue backyard baseball baseline bizarre bracelet brilliant buoy c'mon cafe carriage
      chaos chocolate choir cocoa colonel conquer create crooked diamond dungeon eclipse evening
      farewell fluid forest frequent frontier gambler genius gimme goodbye headache heartache
      impulse interest junior junkyard lawyer lemme likewise marriage maybe naive naked
      nineteen ninety ok persuade pigeon poem poet preacher proudly ragged react rugged ruin ruined
      safety savior science senior soldier tv unique vineyard wicked wretched`,
  3: `area avalanche beautifully behavior consequence element everyday everything familiar
      frequency genuine heroic loneliness museum poetic poetry reaction rosemary suicide theater
      whoever`,
  4: `anxiety coincidence everybody experience karaoke paranoia society`,
};

export const EXCEPTION_COUNT_BY_WORD: ReadonlyMap<string, number> = new Map(
  Object.entries(WORDS_BY_COUNT).flatMap(([count, words]) =>
    words.split(/\s+/).map((word) => [word, Number(count)])
  )
);
