import type { LyricSection, Project } from '@couplet/domain';
import { useLocalSearchParams } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ListSkeleton,
  LoadableView,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SegmentedControl,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useLyricSections } from '@/features/lyrics';
import { getWriter, ProjectRoute } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';
import { getLoadedData } from '@/lib/queries';

import { useVersionLyrics, useVersions } from '../hooks/useVersions';
import { compareLyrics, listVersionRows } from '../services/versionRows';
import { getVersionName } from '../services/versions';
import { RestoreVersionButton } from './RestoreVersionButton';
import { VersionRowList } from './VersionRowList';

const VIEW_MODES = ['lyrics', 'compare'] as const;

interface VersionViewProps {
  project: Project;
  sections: LyricSection[];
}

function VersionLyrics({ project, sections }: VersionViewProps): ReactElement {
  const { t } = useTranslation('versions');
  return sections.length === 0 ? (
    <EmptyState
      icon={FileText}
      title={t('noLyrics.title')}
      message={t('noLyrics.message')}
    />
  ) : (
    <VersionRowList project={project} rows={listVersionRows(sections)} />
  );
}

function VersionComparison({ project, sections }: VersionViewProps): ReactElement {
  const { t } = useTranslation('versions');
  return (
    <LoadableView
      loadable={useLyricSections(project.id)}
      skeleton={<ListSkeleton leading="none" />}
    >
      {(presentSections) => {
        const rows = compareLyrics(sections, presentSections);
        return rows.every(({ change }) => change === 'none') ? (
          <EmptyState
            icon={Equal}
            title={t('compare.sameTitle')}
            message={t('compare.sameMessage')}
          />
        ) : (
          <VersionRowList project={project} rows={rows} />
        );
      }}
    </LoadableView>
  );
}

function VersionDetail({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('versions');
  const { versionId } = useLocalSearchParams<{ versionId: string }>();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('lyrics');
  const version = getLoadedData(useVersions(project.id))?.find(
    ({ id }) => id === versionId
  );
  const lyrics = useVersionLyrics(project.id, versionId);
  const VersionView = viewMode === 'lyrics' ? VersionLyrics : VersionComparison;

  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title={version ? getVersionName(version) : project.title}
        subtitle={
          version &&
          t('savedBy', {
            name: getWriter(project, version.createdBy).displayName,
            time: formatDateTime(version.createdAt),
          })
        }
      />
      <SegmentedControl
        options={VIEW_MODES.map((value) => ({ value, label: t(`viewModes.${value}`) }))}
        value={viewMode}
        onChange={setViewMode}
        style={styles.viewModes}
      />
      <LoadableView loadable={lyrics} skeleton={<ListSkeleton leading="none" />}>
        {(sections) => (
          <>
            <VersionView project={project} sections={sections} />
            <ScreenFooter>
              <RestoreVersionButton projectId={project.id} versionId={versionId} />
            </ScreenFooter>
          </>
        )}
      </LoadableView>
    </Screen>
  );
}

export function VersionScreen(): ReactElement {
  return <ProjectRoute>{(project) => <VersionDetail project={project} />}</ProjectRoute>;
}

const styles = StyleSheet.create({
  viewModes: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
});
