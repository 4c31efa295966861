import type { Project } from '@couplet/domain';
import { useEffect } from 'react';

import { useIsProjectOnServer } from '@/features/project';
import { useSession } from '@/lib/session';

import { PresenceConnection } from '../services/presence/PresenceConnection';
import type { Editor } from '../stores/editor';

/** A song with one member has no one to publish to, and makes no presence request. */
export function usePresenceConnection(editor: Editor, project: Project): void {
  const session = useSession();
  const isProjectOnServer = useIsProjectOnServer(project.id);

  // A string, because each snapshot of the project brings a new array.
  const joinedCowriterIds = project.memberIds.filter((id) => id !== session.uid).join();
  useEffect(() => {
    if (!isProjectOnServer || joinedCowriterIds === '') return undefined;
    const connection = new PresenceConnection(session, project.id, editor);
    return connection.connect(joinedCowriterIds.split(','));
  }, [session, project.id, editor, isProjectOnServer, joinedCowriterIds]);
}
