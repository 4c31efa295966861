import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useLyricOutline } from '@/features/lyrics';

import {
  assignRowKeys,
  listRowContents,
  type EditorRow,
  type RowLayout,
} from '../services/editorRows';
import { insertTransientLines, listUncommittedLineIds } from '../services/transientLines';
import { clearFocus, type Editor } from '../stores/editor';

/** More than one screen of rows. */
const ROWS_PER_MOUNT = 40;

function useRowLayout(editor: Editor): RowLayout {
  const { lyrics, focus, presence } = editor;
  const outline = useLyricOutline(lyrics);
  const uncommittedLineIds = useStore(
    presence,
    useShallow((state) => listUncommittedLineIds(lyrics, state))
  );
  const activeRowId = useStore(focus, (state) => state.activeRowId);

  // Keys depend on the previous layout, so the layout is state that follows its inputs.
  const inputs: unknown[] = [outline, uncommittedLineIds, activeRowId];
  const [state, setState] = useState<{ inputs: unknown[]; layout: RowLayout }>({
    inputs: [],
    layout: { rows: [], generation: 0 },
  });
  if (inputs.every((input, index) => input === state.inputs[index])) return state.layout;

  const contents = listRowContents(insertTransientLines(editor, outline));
  const layout = assignRowKeys(state.layout, contents, focus.getState());
  setState({ inputs, layout });
  return layout;
}

/**
 * The rows to render. A long song mounts its first screen at once and the remainder in the
 * background. No row unmounts on scrolling, since a virtualized list would drop the focused one.
 */
export function useEditorRows(editor: Editor): EditorRow[] {
  const { rows } = useRowLayout(editor);
  const activeRowId = useStore(editor.focus, (state) => state.activeRowId);
  const activeIndex = rows.findIndex((row) => row.id === activeRowId);
  const [mountedCount, setMountedCount] = useState(ROWS_PER_MOUNT);

  // The spare capacity lets a new row mount without pushing the last one out.
  const hasSpareCapacity = mountedCount >= rows.length + ROWS_PER_MOUNT;
  useEffect(() => {
    if (!hasSpareCapacity) {
      startTransition(() => setMountedCount(mountedCount + ROWS_PER_MOUNT));
    }
  }, [hasSpareCapacity, mountedCount]);

  const isActiveRowRemoved = activeRowId !== null && activeIndex === -1;
  useEffect(() => {
    if (isActiveRowRemoved) clearFocus(editor);
  }, [editor, isActiveRowRemoved]);

  return rows.slice(0, Math.max(mountedCount, activeIndex + 1));
}
