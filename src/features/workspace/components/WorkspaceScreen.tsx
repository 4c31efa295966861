import type { Project } from '@couplet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LoadableView, Screen, ScreenHeader } from '@/components/ui';
import { usePausePlaybackOnUnmount } from '@/features/media';
import { NotesDrawer } from '@/features/notes';
import { useProject } from '@/features/project';
import { getLoadedData } from '@/lib/queries';

import { DeletedProjectNotice, NoAccessNotice } from './ProjectNotices';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceSkeleton } from './WorkspaceSkeleton';
import { WorkspaceTabs } from './WorkspaceTabs';

function Workspace({ project }: { project: Project }): ReactElement {
  const [isNotesOpen, setIsNotesOpen] = useState(false);
  usePausePlaybackOnUnmount();

  const toggleNotes = (): void => {
    // The focused input is about to be covered or unmounted.
    Keyboard.dismiss();
    setIsNotesOpen(!isNotesOpen);
  };

  return (
    <View style={styles.workspace}>
      <Screen aria-hidden={isNotesOpen}>
        <WorkspaceHeader project={project} onOpenNotes={toggleNotes} />
        <WorkspaceTabs project={project} />
      </Screen>
      <NotesDrawer project={project} isOpen={isNotesOpen} onClose={toggleNotes} />
    </View>
  );
}

export function WorkspaceScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const loadable = useProject(projectId);
  const project = getLoadedData(loadable);

  if (project && project.deletedAt === null) {
    return <Workspace key={project.id} project={project} />;
  }
  return (
    <Screen>
      <ScreenHeader title={project?.title} />
      <LoadableView loadable={loadable} skeleton={<WorkspaceSkeleton />}>
        {(deletedProject) =>
          deletedProject ? (
            <DeletedProjectNotice project={deletedProject} />
          ) : (
            <NoAccessNotice projectId={projectId} />
          )
        }
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden' },
});
