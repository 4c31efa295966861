import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showUndoToast, type SheetAction } from '@/components/ui';
import {
  captureUndo,
  deleteSection,
  duplicateSection,
  moveSection,
  setSectionKind,
  useLyricOutline,
  type OutlineSection,
} from '@/features/lyrics';
import { getSectionLabel } from '@/features/project';
import { playHaptic } from '@/lib/haptics';

import { useEditorContext } from '../hooks/EditorContext';
import { reportLimit } from '../services/editorCommands';
import { SectionKindSheet } from './SectionKindSheet';

interface SectionMenuProps {
  sectionId: string | null;
  onClose: () => void;
}

export function SectionMenu({ sectionId, onClose }: SectionMenuProps): ReactElement {
  const { t } = useTranslation('composition');
  const { lyrics } = useEditorContext().editor;
  const outline = useLyricOutline(lyrics);
  const [kindTarget, setKindTarget] = useState<OutlineSection | null>(null);
  const section = outline.find(({ id }) => id === sectionId);

  function handleMove(id: string, direction: 'up' | 'down'): void {
    moveSection(lyrics, id, direction);
    playHaptic('selection');
  }

  function handleDelete(target: OutlineSection): void {
    if (deleteSection(lyrics, target.id).status !== 'applied') return;
    const undoDelete = captureUndo(lyrics);
    showUndoToast(t('section.deleted', { section: getSectionLabel(target) }), () =>
      reportLimit(undoDelete())
    );
  }

  function listActions(target: OutlineSection): SheetAction[] {
    return [
      { label: t('section.changeKind'), icon: Tag, onPress: () => setKindTarget(target) },
      {
        label: t('section.moveUp'),
        icon: ArrowUp,
        isDisabled: target === outline[0],
        onPress: () => handleMove(target.id, 'up'),
      },
      {
        label: t('section.moveDown'),
        icon: ArrowDown,
        isDisabled: target === outline.at(-1),
        onPress: () => handleMove(target.id, 'down'),
      },
      {
        label: t('section.duplicate'),
        icon: CopyPlus,
        onPress: () => reportLimit(duplicateSection(lyrics, target.id)),
      },
      {
        label: t('section.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => handleDelete(target),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={section !== undefined}
        title={section ? getSectionLabel(section) : ''}
        actions={section ? listActions(section) : []}
        onClose={onClose}
      />
      <SectionKindSheet
        isOpen={kindTarget !== null}
        title={t('section.changeKind')}
        selectedKind={kindTarget?.kind}
        onSelect={(kind) => kindTarget && setSectionKind(lyrics, kindTarget.id, kind)}
        onClose={() => setKindTarget(null)}
      />
    </>
  );
}
