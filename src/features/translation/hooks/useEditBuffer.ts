import type { SourceSection } from '@couplet/domain';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/lib/session';

import { createEditBuffer, type EditBuffer } from '../services/editBuffer';
import { saveLineChange } from '../services/translationCommands';

/** Flushes when the screen closes or the app leaves the foreground. */
export function useEditBuffer(
  projectId: string,
  sections: readonly SourceSection[]
): EditBuffer {
  const session = useSession();
  const editBuffer = useMemo(
    () =>
      createEditBuffer(({ language, lineId, line }) =>
        saveLineChange(session, { projectId, language }, sections, {
          type: 'edit',
          lineId,
          line,
        })
      ),
    [projectId, sections, session]
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', editBuffer.flush);
    return () => {
      subscription.remove();
      editBuffer.flush();
    };
  }, [editBuffer]);
  return editBuffer;
}
