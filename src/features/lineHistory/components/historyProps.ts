import type { Project } from '@couplet/domain';

import type { CommandResult, Lyrics } from '@/features/lyrics';

export interface HistoryProps {
  project: Project;
  lyrics: Lyrics;
  /** Receives the result of each restore, so that the editor can report a limit. */
  onCommand: (result: CommandResult) => void;
  onClose: () => void;
}
