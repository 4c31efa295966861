import type { MediaAsset } from '@couplet/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '../hooks/usePlayback';
import { PlayButton } from './PlayButton';
import { Waveform } from './Waveform';

interface ClipPlayerProps {
  asset: MediaAsset;
  color?: string;
  /** Replaces the asset's name in the accessible name. */
  name?: string;
}

/** A small play button beside the waveform, for cards. An unstarted waveform is fully lit. */
export function ClipPlayer({ asset, color, name }: ClipPlayerProps): ReactElement {
  const progress = usePlayback(asset, ({ status, positionSeconds }) =>
    asset.waveform && status !== 'playing' && positionSeconds === 0
      ? 1
      : positionSeconds / (asset.durationSeconds || 1)
  );
  return (
    <View style={styles.row}>
      <PlayButton asset={asset} name={name} size={32} />
      <View style={styles.waveform}>
        <Waveform levels={asset.waveform} progress={progress} height={28} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the visible button, which is smaller than its touch target.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -6,
    marginVertical: -6,
    pointerEvents: 'box-none',
  },
  waveform: { flex: 1, pointerEvents: 'none' },
});
