import type { MediaAsset, MoodItem, Project } from '@couplet/domain';

import type { BoardEntry } from '../hooks/useMoodBoard';
import type { MediaRole } from '../services/boardActions';

/** The sheet or viewer that is open over the Audio & Mood tab. */
export type BoardDialog =
  | { kind: 'add' }
  | { kind: 'mainTrackMenu'; track: MediaAsset }
  | { kind: 'itemMenu' | 'confirmRemoval'; entry: BoardEntry }
  /** A null `item` adds a new one. */
  | { kind: 'note' | 'link'; item: MoodItem | null }
  | { kind: 'record'; role: MediaRole }
  | { kind: 'rename' | 'image'; asset: MediaAsset };

export type OpenDialog = (dialog: BoardDialog) => void;

export interface BoardDialogProps {
  project: Project;
  dialog: BoardDialog | null;
  onChangeDialog: (dialog: BoardDialog | null) => void;
}
