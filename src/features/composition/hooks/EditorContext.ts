import type { Project } from '@couplet/domain';
import { createContext, use } from 'react';

import type { Editor } from '../stores/editor';

/** It omits the project's `updatedAt`, which would re-render every row after each save. */
export interface EditorContextValue extends Pick<Project, 'participants'> {
  editor: Editor;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const value = use(EditorContext);
  if (!value) {
    throw new Error('useEditorContext was called outside CompositionTab');
  }
  return value;
}
