import type { Project, Version } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Divider,
  EmptyState,
  ListRow,
  ListSkeleton,
  LoadableView,
  Screen,
  ScreenHeader,
  useIsCompactWidth,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter, ProjectRoute, WriterAvatar } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';

import { useVersions } from '../hooks/useVersions';
import { getVersionName } from '../services/versions';
import { SaveVersionButton } from './SaveVersionButton';

function VersionListRow({
  project,
  version,
}: {
  project: Project;
  version: Version;
}): ReactElement {
  const { t } = useTranslation('versions');
  const writer = getWriter(project, version.createdBy);
  return (
    <ListRow
      leading={<WriterAvatar writer={writer} size="lg" />}
      title={getVersionName(version)}
      subtitle={t('savedBy', {
        name: writer.displayName,
        time: formatDateTime(version.createdAt),
      })}
      value={t('lineCount', { count: version.lineCount })}
      hasChevron
      onPress={() => router.push(`/project/${project.id}/versions/${version.id}`)}
    />
  );
}

function VersionHistory({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('versions');
  const versions = useVersions(project.id);
  const { fontScale } = useWindowDimensions();
  const isHeaderCrowded = useIsCompactWidth() && fontScale > 1;
  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title={t('title')}
        subtitle={project.title}
        actions={
          <SaveVersionButton projectId={project.id} isIconOnly={isHeaderCrowded} />
        }
      />
      <LoadableView loadable={versions} skeleton={<ListSkeleton leading="avatar" />}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon={History}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <FlashList
              data={data}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <VersionListRow project={project} version={item} />
              )}
              ItemSeparatorComponent={Divider}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}

export function VersionsScreen(): ReactElement {
  return <ProjectRoute>{(project) => <VersionHistory project={project} />}</ProjectRoute>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
});
