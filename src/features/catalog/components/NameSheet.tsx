import { LIMITS, type CatalogItem } from '@couplet/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui';

type NameSheetProps = Omit<
  ComponentProps<typeof PromptSheet>,
  'label' | 'characterLimit'
> & {
  kind: CatalogItem['kind'];
};

/** Asks for a project's title or a folder's name. */
export function NameSheet({ kind, ...promptProps }: NameSheetProps): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <PromptSheet
      label={t(`${kind}.nameLabel`)}
      characterLimit={LIMITS.titleLength}
      inputProps={{ autoCapitalize: 'words' }}
      {...promptProps}
    />
  );
}
