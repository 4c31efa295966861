import {
  parseLyrics,
  type AudioIdea,
  type Idea,
  type Project,
  type TextIdea,
} from '@couplet/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, showToast, type SheetControlProps } from '@/components/ui';
import { appendSections, useLyrics, useLyricsLoadState } from '@/features/lyrics';
import { ProjectPickerSheet } from '@/features/project';
import { i18n } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { addAudioIdeaToProject } from '../services/conversion';
import {
  openIdeaInProject,
  showAudioNotCopied,
  showSongLimit,
} from '../services/ideaActions';

interface DestinationSheetProps<IdeaKind extends Idea> extends SheetControlProps {
  idea: IdeaKind;
  project: Project;
  title: string;
  subtitle: string;
}

function showIdeaAdded(idea: Idea, { id, title }: Project): void {
  showToast({
    message: i18n.t('addToSong.added', { ns: 'ideas', title }),
    tone: 'success',
    action: {
      label: i18n.t('capture.open', { ns: 'ideas' }),
      onPress: () => openIdeaInProject(idea, id),
    },
  });
}

function AudioDestinationSheet({
  idea,
  project,
  ...sheetProps
}: DestinationSheetProps<AudioIdea>): ReactElement {
  const { t } = useTranslation('ideas');
  const session = useSession();

  function addAudio(role: 'mainTrack' | 'board'): void {
    addAudioIdeaToProject(session, idea, project.id, role).then(
      () => showIdeaAdded(idea, project),
      showAudioNotCopied
    );
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('addToSong.board'),
          icon: LayoutGrid,
          onPress: () => addAudio('board'),
        },
        {
          label: t('addToSong.mainTrack'),
          subtitle: project.mainAudioId ? t('addToSong.mainTrackHint') : undefined,
          icon: AudioLines,
          onPress: () => addAudio('mainTrack'),
        },
      ]}
    />
  );
}

/** Loads the song's lyrics first: without them, the position of their end is unknown. */
function LyricDestinationSheet({
  idea,
  project,
  ...sheetProps
}: DestinationSheetProps<TextIdea>): ReactElement {
  const { t } = useTranslation('ideas');
  const session = useSession();
  const { status } = useLyricsLoadState(useLyrics(project.id));

  function addLyric(): void {
    const result = appendSections(session, project.id, parseLyrics(idea.text));
    if (result.status === 'limitExceeded') {
      showSongLimit(result.limit);
    } else {
      showIdeaAdded(idea, project);
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('addToSong.lyrics'),
          subtitle: status === 'ready' ? undefined : t(`addToSong.lyricsState.${status}`),
          icon: ListPlus,
          isDisabled: status !== 'ready',
          onPress: addLyric,
        },
      ]}
    />
  );
}

export function AddToSongButton({
  idea,
  isDisabled,
}: {
  idea: Idea;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation('ideas');
  const [sheetName, setSheetName] = useState<'project' | 'destination' | null>(null);
  const [project, setProject] = useState<Project | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const destinationProps = {
    title: project?.title ?? '',
    subtitle: t('addToSong.audience'),
    isOpen: sheetName === 'destination',
    onClose: closeSheet,
  };

  function selectProject(selectedProject: Project): void {
    setProject(selectedProject);
    setSheetName('destination');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={ListPlus}
        label={t('addToSong.title')}
        isDisabled={isDisabled}
        onPress={() => setSheetName('project')}
      />
      <ProjectPickerSheet
        title={t('addToSong.title')}
        isOpen={sheetName === 'project'}
        onSelect={selectProject}
        onClose={closeSheet}
      />
      {project && idea.kind === 'audio' && (
        <AudioDestinationSheet idea={idea} project={project} {...destinationProps} />
      )}
      {project && idea.kind === 'text' && (
        <LyricDestinationSheet idea={idea} project={project} {...destinationProps} />
      )}
    </>
  );
}
