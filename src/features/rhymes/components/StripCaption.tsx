import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

export function StripCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" tone="tertiary" numberOfLines={1}>
      {children}
    </Text>
  );
}
