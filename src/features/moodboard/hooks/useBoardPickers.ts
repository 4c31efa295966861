import { useMediaPicker, type MediaPicker } from '@/features/media';
import { useSession } from '@/lib/session';

import { addFileToProject } from '../services/boardActions';

export type BoardPickers = Record<'mainTrack' | 'clip' | 'image', MediaPicker>;

export function useBoardPickers(projectId: string): BoardPickers {
  const session = useSession();
  return {
    mainTrack: useMediaPicker('audio', (file) =>
      addFileToProject(session, projectId, file, 'mainTrack')
    ),
    clip: useMediaPicker('audio', (file) =>
      addFileToProject(session, projectId, file, 'board')
    ),
    image: useMediaPicker('image', (file) =>
      addFileToProject(session, projectId, file, 'board')
    ),
  };
}
