import { useState } from 'react';

import { useSession } from '@/lib/session';

const STORAGE_KEY = 'reading/fontSize';
const DEFAULT_FONT_SIZE = 30;
const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 50;
const FONT_SIZE_STEP = 4;

interface ReadingFontSize {
  fontSize: number;
  canDecrease: boolean;
  canIncrease: boolean;
  changeFontSize: (stepCount: -1 | 1) => void;
}

/** Remembered on this phone, for every song. */
export function useReadingFontSize(): ReadingFontSize {
  const { storage } = useSession();
  const [fontSize, setFontSize] = useState(
    () => storage.read<number>(STORAGE_KEY) ?? DEFAULT_FONT_SIZE
  );
  return {
    fontSize,
    canDecrease: fontSize > MIN_FONT_SIZE,
    canIncrease: fontSize < MAX_FONT_SIZE,
    changeFontSize: (stepCount) => {
      const newFontSize = fontSize + stepCount * FONT_SIZE_STEP;
      storage.write(STORAGE_KEY, newFontSize);
      setFontSize(newFontSize);
    },
  };
}
