import { isDraftVisible, type ReceivedDraft } from '@couplet/domain';
import { useCallback, useEffect, useState } from 'react';

import { getStoredLine, type VisibleLine } from '@/features/lyrics';
import { useSession } from '@/lib/session';

import { TYPING_TIMEOUT_MS } from '../services/presence/CowriterTracker';
import { useEditorContext } from './EditorContext';

interface LineText {
  text: string;
  /** Set while `text` is a co-writer's uncommitted draft. */
  draftWriterId: string | null;
  /** Reports the text that the user's own key or command produced. */
  recordTypedText: (lineId: string, text: string) => void;
}

/**
 * Chooses the text of a row. Edits start from stored text, so a co-writer's draft shows only
 * on a line without the caret. Their commit waits for a pause in the user's typing, because
 * rewriting the input would end an IME composition; a key before then makes a conflict.
 */
export function useLineText(
  line: VisibleLine | undefined,
  drafts: readonly ReceivedDraft[],
  isActive: boolean
): LineText {
  const { uid } = useSession();
  const { editor } = useEditorContext();
  const [typedLine, setTypedLine] = useState<{ id: string; text: string } | null>(null);

  useEffect(() => {
    if (!typedLine) return undefined;
    const timer = setTimeout(() => setTypedLine(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typedLine]);

  const recordTypedText = useCallback(
    (id: string, text: string) => setTypedLine({ id, text }),
    []
  );

  if (line && (isActive || line.hasLocalText)) {
    const isCommitDeferred =
      typedLine?.id === line.id && !line.hasLocalText && line.lastEditorId !== uid;
    const text = isCommitDeferred ? typedLine.text : line.text;
    return { text, draftWriterId: null, recordTypedText };
  }
  const draft = drafts.find((candidate) =>
    isDraftVisible(candidate, getStoredLine(editor.lyrics, candidate.id))
  );
  return {
    text: draft?.text ?? line?.text ?? '',
    draftWriterId: draft?.writerId ?? null,
    recordTypedText,
  };
}
