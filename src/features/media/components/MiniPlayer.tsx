import type { MediaAsset } from '@couplet/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassSurface } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';

import { useMediaStatus } from '../hooks/useMediaStatus';
import { LoopButton } from './LoopButton';
import { MediaStatusLine } from './MediaStatusLine';
import { PlaybackTime } from './PlaybackTime';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

/** An upload does not keep the track from playing, so it is not shown here. */
const PLAYABLE_STATES = ['done', 'local', 'uploading', 'uploadFailed'];

export function MiniPlayer({
  asset,
  ownerName,
}: {
  asset: MediaAsset;
  ownerName?: string;
}): ReactElement {
  const isPlayable = PLAYABLE_STATES.includes(useMediaStatus(asset).state);
  return (
    <GlassSurface style={styles.pill}>
      <PlayButton asset={asset} />
      {isPlayable ? (
        <>
          <View style={styles.center}>
            <Scrubber asset={asset} height={24} />
          </View>
          <PlaybackTime asset={asset} />
          <LoopButton asset={asset} />
        </>
      ) : (
        <View style={styles.center}>
          <MediaStatusLine asset={asset} ownerName={ownerName} />
        </View>
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  center: { flex: 1, marginHorizontal: SPACING.md },
});
