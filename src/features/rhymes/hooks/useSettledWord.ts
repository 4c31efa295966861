import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 250;

/** Follows `word` after a pause, so that a word being typed is not looked up at every letter. */
export function useSettledWord(word: string | undefined): string | undefined {
  const [settledWord, setSettledWord] = useState(word);
  useEffect(() => {
    const timer = setTimeout(() => setSettledWord(word), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [word]);
  return settledWord;
}
