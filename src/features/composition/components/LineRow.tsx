import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLine } from '@/features/lyrics';

import { useEditorContext } from '../hooks/EditorContext';
import { useLineText } from '../hooks/useLineText';
import { listCreditedIds } from '../services/creditedIds';
import type { LinePresence } from '../stores/presenceStore';
import { LineRowView, type LineRowProps } from './LineRowView';

const NO_PRESENCE: LinePresence = { cursors: [], drafts: [] };

/**
 * Subscribes to its own line, so that a keystroke re-renders no other row. It passes on only
 * what is visible, so that the acknowledgement of an edit re-renders no input.
 */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { id } = props;
  const { editor } = useEditorContext();
  const line = useLine(editor.lyrics, id);
  const isActive = useStore(editor.focus, (state) => state.activeRowId === id);
  const { cursors, drafts } = useStore(
    editor.presence,
    (state) => state.presenceByLineId.get(id) ?? NO_PRESENCE
  );
  const { text, draftWriterId, recordTypedText } = useLineText(line, drafts, isActive);
  const [authorId, editorId] = listCreditedIds(line, draftWriterId);

  return (
    <LineRowView
      {...props}
      text={text}
      authorId={authorId}
      editorId={editorId}
      conflictId={line?.conflictId ?? null}
      cursors={cursors}
      isActive={isActive}
      isDeleted={Boolean(line?.deletedAt)}
      isDraftOnly={props.lineId !== null && !line}
      onTyped={recordTypedText}
    />
  );
});
