import type { MediaAsset } from '@couplet/domain';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { formatDuration } from '@/lib/media';

import { usePlayback } from '../hooks/usePlayback';

export function PlaybackTime({ asset }: { asset: MediaAsset }): ReactElement {
  const time = usePlayback(asset, ({ positionSeconds }) =>
    formatDuration(positionSeconds)
  );
  return (
    <Text variant="small" tone="secondary" isTabular>
      {time}
    </Text>
  );
}
