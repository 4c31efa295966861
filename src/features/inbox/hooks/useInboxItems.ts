import { useReceivedInvitations } from '@/features/invitations';
import { useProjects } from '@/features/project';
import { getLoadedData, mapLoadable, type Loadable } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { buildInboxItems, type InboxItem } from '../services/inboxItems';

export function useInboxItems(): Loadable<InboxItem[]> {
  const { uid } = useSession();
  const invitations = useReceivedInvitations();
  const projects = useProjects();
  if (projects.status !== 'ready') {
    return projects;
  }
  return mapLoadable(invitations, (data) => buildInboxItems(uid, data, projects.data));
}

export function useInboxItemCount(): number {
  return getLoadedData(useInboxItems())?.length ?? 0;
}
