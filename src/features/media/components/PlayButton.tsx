import type { MediaAsset } from '@couplet/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useSession } from '@/lib/session';

import { useMediaStatus } from '../hooks/useMediaStatus';
import { usePlayback } from '../hooks/usePlayback';
import { getPlayer } from '../services/MediaPlayer';

interface PlayButtonProps {
  asset: MediaAsset;
  size?: number;
  variant?: 'primary' | 'ghost';
  /** Replaces the asset's name in the accessible name. */
  name?: string;
}

export function PlayButton({
  asset,
  size,
  variant = 'primary',
  name = asset.name,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation('media');
  const player = getPlayer(useSession());
  const status = usePlayback(asset, (playback) => playback.status);
  const { state } = useMediaStatus(asset);
  const isActive = status === 'playing' || status === 'loading';
  return (
    <IconButton
      variant={variant}
      tone={variant === 'ghost' ? 'primary' : undefined}
      isFilled={variant === 'primary'}
      size={size}
      icon={isActive ? Pause : Play}
      label={t(isActive ? 'player.pause' : 'player.play', { name })}
      aria-busy={status === 'loading'}
      isDisabled={state === 'notUploaded' || state === 'offline'}
      onPress={() => player.toggle(asset)}
    />
  );
}
