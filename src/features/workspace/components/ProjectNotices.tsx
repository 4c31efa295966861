import { countDaysUntilPurge, type Project } from '@couplet/domain';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState } from '@/components/ui';
import { createProjectMutation, getWriter, restoreProject } from '@/features/project';
import { UnsyncedChangeList } from '@/features/sync';
import { useSession } from '@/lib/session';
import { selectPayloads } from '@/lib/sync';
import { useCurrentTime } from '@/lib/time';

import { PaddedScrollView } from './PaddedScrollView';

function CatalogButton(): ReactElement {
  const { t } = useTranslation('project');
  return (
    <Button
      label={t('backToCatalog')}
      variant="secondary"
      onPress={() => router.dismissTo('/')}
    />
  );
}

export function DeletedProjectNotice({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('project');
  const session = useSession();
  const now = useCurrentTime();
  const dayCount = countDaysUntilPurge(project.deletedAt ?? now, now);
  const isOwner = project.ownerId === session.uid;

  const deletedById = project.deletedById ?? project.ownerId;
  const title =
    deletedById === session.uid
      ? t('deleted.byYou')
      : t('deleted.byWriter', { name: getWriter(project, deletedById).displayName });
  const restoreHint = t(isOwner ? 'deleted.ownerHint' : 'deleted.cowriterHint', {
    count: dayCount,
  });

  return (
    <PaddedScrollView>
      <EmptyState
        icon={Trash}
        title={title}
        message={dayCount > 0 ? restoreHint : t('deleted.expired')}
      >
        {isOwner && dayCount > 0 && (
          <Button
            label={t('deleted.restore')}
            onPress={() => restoreProject(session, project.id)}
          />
        )}
        <CatalogButton />
      </EmptyState>
      <UnsyncedChangeList projectId={project.id} />
    </PaddedScrollView>
  );
}

/** For a user who is not a member: they were removed, or the server refused to create the song. */
export function NoAccessNotice({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation('project');
  const isCreationRefused = useStore(useSession().mutationQueue.store, (state) =>
    selectPayloads(state.refusedMutations, createProjectMutation).some(
      ({ id }) => id === projectId
    )
  );
  const cause = isCreationRefused ? 'notCreated' : 'removed';
  return (
    <PaddedScrollView>
      <EmptyState
        icon={isCreationRefused ? TriangleAlert : UserRoundX}
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
      >
        <CatalogButton />
      </EmptyState>
      <UnsyncedChangeList projectId={projectId} />
    </PaddedScrollView>
  );
}
