import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MiniPlayer } from '@/features/media';
import { getWriter } from '@/features/project';
import { getLoadedData } from '@/lib/queries';

import { useMoodBoard } from '../hooks/useMoodBoard';

interface DockedPlayerProps {
  project: Project;
  style?: StyleProp<ViewStyle>;
}

/** The main track's compact player. Renders nothing while the project has no main track. */
export function DockedPlayer({ project, style }: DockedPlayerProps): ReactElement | null {
  const track = getLoadedData(useMoodBoard(project))?.mainTrack;
  return track ? (
    <View style={style}>
      <MiniPlayer asset={track} ownerName={getWriter(project, track.ownerId).firstName} />
    </View>
  ) : null;
}
