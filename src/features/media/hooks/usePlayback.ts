import type { MediaAsset } from '@couplet/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session';

import { getPlayer, INITIAL_PLAYBACK, type Playback } from '../services/MediaPlayer';

/** Select as little as possible: `positionSeconds` changes ten times a second. */
export function usePlayback<Value>(
  asset: MediaAsset,
  select: (playback: Playback) => Value
): Value {
  return useStore(getPlayer(useSession()).store, (playbacks) =>
    select(playbacks[asset.id] ?? INITIAL_PLAYBACK)
  );
}

/** For a screen with player controls, so that no sound goes on once they are gone. */
export function usePausePlaybackOnUnmount(): void {
  const player = getPlayer(useSession());
  useEffect(() => () => player.pause(), [player]);
}
