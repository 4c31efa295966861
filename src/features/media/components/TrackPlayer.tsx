import type { MediaAsset } from '@couplet/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, IconButton, Text, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { formatDuration } from '@/lib/media';
import { useSession } from '@/lib/session';

import { usePlayback } from '../hooks/usePlayback';
import { getPlayer } from '../services/MediaPlayer';
import { LoopButton } from './LoopButton';
import { PlaybackTime } from './PlaybackTime';
import { PlayButton } from './PlayButton';
import { Scrubber, SKIP_SECONDS } from './Scrubber';

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];

interface TrackPlayerProps {
  asset: MediaAsset;
  /** Replaces the asset's name in the accessible name. */
  name?: string;
}

/** The full player: scrubber, times, speed, skip, play and loop. */
export function TrackPlayer({ asset, name }: TrackPlayerProps): ReactElement {
  const { t } = useTranslation('media');
  const player = getPlayer(useSession());
  const currentRate = usePlayback(asset, ({ rate }) => rate);
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);

  return (
    <View style={styles.player}>
      <Scrubber asset={asset} height={asset.waveform ? 64 : 24} />
      <View style={styles.row}>
        <PlaybackTime asset={asset} />
        <Text variant="small" tone="secondary" isTabular>
          {formatDuration(asset.durationSeconds ?? 0)}
        </Text>
      </View>
      <View style={styles.row}>
        <Touchable
          label={t('player.speedValue', { rate: currentRate })}
          style={styles.rate}
          onPress={() => setIsRateSheetOpen(true)}
        >
          <Text
            variant="control"
            tone={currentRate === 1 ? 'primary' : 'accent'}
            maxFontSizeMultiplier={1.2}
          >
            {t('player.rate', { rate: currentRate })}
          </Text>
        </Touchable>
        <IconButton
          variant="ghost"
          tone="primary"
          icon={RotateCcw}
          label={t('player.skipBack', { seconds: SKIP_SECONDS })}
          onPress={() => player.skip(asset, -SKIP_SECONDS)}
        />
        <PlayButton asset={asset} name={name} size={60} />
        <IconButton
          variant="ghost"
          tone="primary"
          icon={RotateCw}
          label={t('player.skipForward', { seconds: SKIP_SECONDS })}
          onPress={() => player.skip(asset, SKIP_SECONDS)}
        />
        <LoopButton asset={asset} />
      </View>
      <ActionSheet
        title={t('player.speed')}
        isOpen={isRateSheetOpen}
        onClose={() => setIsRateSheetOpen(false)}
        actions={PLAYBACK_RATES.map((rate) => ({
          label: t('player.rate', { rate }),
          isSelected: rate === currentRate,
          onPress: () => player.setRate(asset.id, rate),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rate: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
