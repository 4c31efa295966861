import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getPlayer } from '@/features/media';
import { useSession } from '@/lib/session';

/** A screen stays mounted under the next one, where its pause button is out of reach. */
export function usePausePlaybackOnBlur(): void {
  const player = getPlayer(useSession());
  useFocusEffect(useCallback(() => () => player.pause(), [player]));
}
