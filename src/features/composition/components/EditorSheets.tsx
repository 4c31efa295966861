import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DeletedLinesSheet, LineHistorySheet } from '@/features/lineHistory';
import { WritingToolsSheet } from '@/features/rhymes';

import { useEditorContext } from '../hooks/EditorContext';
import { reportLimit } from '../services/editorCommands';
import { SectionRecordSheet } from './SectionRecordSheet';

/** They live outside the toolbar, which unmounts when a sheet takes the keyboard's place. */
export function EditorSheets({ project }: { project: Project }): ReactElement {
  const { editor } = useEditorContext();
  const sheet = useStore(editor.sheet);
  const onClose = (): void => editor.sheet.setState(null, true);
  const historyProps = {
    project,
    lyrics: editor.lyrics,
    onCommand: reportLimit,
    onClose,
  };

  return (
    <>
      <LineHistorySheet
        {...historyProps}
        lineId={sheet?.type === 'lineHistory' ? sheet.lineId : null}
      />
      <DeletedLinesSheet {...historyProps} isOpen={sheet?.type === 'deletedLines'} />
      <WritingToolsSheet isOpen={sheet?.type === 'writingTools'} onClose={onClose} />
      <SectionRecordSheet
        project={project}
        isOpen={sheet?.type === 'recording'}
        sectionId={sheet?.type === 'recording' ? sheet.sectionId : undefined}
        onClose={onClose}
      />
    </>
  );
}
