import type { MediaAsset } from '@couplet/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { COLORS, SIZES } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { useSession } from '@/lib/session';

import { usePlayback } from '../hooks/usePlayback';
import { getPlayer } from '../services/MediaPlayer';

/** The first press marks the loop's start, the second its end, and the third turns it off. */
export function LoopButton({ asset }: { asset: MediaAsset }): ReactElement {
  const { t } = useTranslation('media');
  const player = getPlayer(useSession());
  const status = usePlayback(asset, ({ loop }) => loop.status);

  function handlePress(): void {
    playHaptic('selection');
    player.advanceLoop(asset.id);
  }

  return (
    <Touchable
      label={t(`player.loopAction.${status}`)}
      style={styles.button}
      onPress={handlePress}
    >
      <Repeat size={SIZES.icon} color={status === 'off' ? COLORS.text : COLORS.accent} />
      {status !== 'off' && (
        <Text variant="caption" tone="accent" allowFontScaling={false}>
          {t(`player.loopState.${status}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
