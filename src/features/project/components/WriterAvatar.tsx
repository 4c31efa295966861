import type { ReactElement } from 'react';

import { Avatar, type AvatarSize } from '@/components/ui';

import type { Writer } from '../services/writers';

interface WriterAvatarProps {
  writer: Writer;
  size?: AvatarSize;
  /** Exposes the writer's name to screen readers, where no text beside the avatar does. */
  isLabelled?: boolean;
}

export function WriterAvatar({
  writer,
  size,
  isLabelled = false,
}: WriterAvatarProps): ReactElement {
  return (
    <Avatar
      initials={writer.initials}
      color={writer.color}
      size={size}
      label={isLabelled ? writer.displayName : undefined}
    />
  );
}
