import { listWrittenLines, type Project } from '@couplet/domain';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  LoadableView,
  navigateBack,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useLyricSections } from '@/features/lyrics';
import { ProjectRoute } from '@/features/project';
import { SyncBanner } from '@/features/sync';

import { useSelectedTranslations } from '../hooks/useSelectedTranslations';
import { TranslationEditor } from './TranslationEditor';
import { TranslationSkeleton } from './TranslationSkeleton';

function NoLyrics(): ReactElement {
  const { t } = useTranslation('translation');
  return (
    <EmptyState
      icon={Languages}
      title={t('noLyrics.title')}
      message={t('noLyrics.message')}
    >
      <Button label={t('noLyrics.action')} onPress={navigateBack} />
    </EmptyState>
  );
}

function ProjectTranslation({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('translation');
  const loadableLyrics = useLyricSections(project.id);
  const loadableTranslations = useSelectedTranslations(project.id);
  const skeleton = <TranslationSkeleton />;
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={project.title} />
      <SyncBanner />
      <LoadableView loadable={loadableLyrics} skeleton={skeleton}>
        {(lyrics) =>
          listWrittenLines(lyrics).length === 0 ? (
            <NoLyrics />
          ) : (
            <LoadableView loadable={loadableTranslations} skeleton={skeleton}>
              {(translations) => (
                <TranslationEditor
                  project={project}
                  lyrics={lyrics}
                  translations={translations}
                />
              )}
            </LoadableView>
          )
        }
      </LoadableView>
    </Screen>
  );
}

export function TranslationScreen(): ReactElement {
  return (
    <ProjectRoute>{(project) => <ProjectTranslation project={project} />}</ProjectRoute>
  );
}
