import { SECTION_KINDS, type SectionKind } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';

interface SectionKindSheetProps {
  isOpen: boolean;
  title: string;
  selectedKind?: SectionKind;
  onSelect: (kind: SectionKind) => void;
  onClose: () => void;
}

export function SectionKindSheet({
  selectedKind,
  onSelect,
  ...sheetProps
}: SectionKindSheetProps): ReactElement {
  const { t } = useTranslation('music');
  const actions = SECTION_KINDS.map((kind) => ({
    label: t(`sectionKinds.${kind}`),
    isSelected: selectedKind && kind === selectedKind,
    onPress: () => onSelect(kind),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}
