import type { Project } from '@couplet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListSkeleton,
  LoadableView,
  Screen,
  ScreenHeader,
} from '@/components/ui';

import { useProject } from '../hooks/useProjects';

function UnavailableProject(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <EmptyState
      icon={Music}
      title={t('unavailableSong.title')}
      message={t('unavailableSong.message')}
    >
      <Button label={t('unavailableSong.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** For screens under `/project/[projectId]/`: renders `children` while that project is active. */
export function ProjectRoute({
  children,
}: {
  children: (project: Project) => ReactNode;
}): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (project.status === 'ready' && project.data?.deletedAt === null) {
    return children(project.data);
  }
  return (
    <Screen hasBottomInset>
      <ScreenHeader />
      <LoadableView loadable={project} skeleton={<ListSkeleton leading="none" />}>
        {() => <UnavailableProject />}
      </LoadableView>
    </Screen>
  );
}
