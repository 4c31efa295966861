import { normalizeSearchText, type Project } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import Music from 'lucide-react-native/icons/music';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ListRow,
  LoadableView,
  SearchField,
  Sheet,
  SheetFooterSpacer,
  type SheetControlProps,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getLoadedData, mapLoadable } from '@/lib/queries';

import { useProjects } from '../hooks/useProjects';
import { listDetailLabels } from '../services/projectLabels';
import { ProjectCover } from './ProjectCover';

const MAX_PROJECTS_WITHOUT_SEARCH = 6;

interface ProjectPickerSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** `text` replaces the row's key, tempo and genre. */
  getProjectStatus?: (
    project: Project
  ) => { text?: string; isDisabled?: boolean } | undefined;
  /** Called after the dismissal, so it may navigate or open another sheet. */
  onSelect: (project: Project) => void;
  footer?: ReactNode;
}

function listActiveProjects(projects: Project[]): Project[] {
  return orderBy(
    projects.filter(({ deletedAt }) => deletedAt === null),
    ['updatedAt'],
    ['desc']
  );
}

function filterByTitle(projects: Project[], searchText: string): Project[] {
  const normalizedText = normalizeSearchText(searchText);
  return projects.filter(({ title }) =>
    normalizeSearchText(title).includes(normalizedText)
  );
}

export function ProjectPickerSheet({
  getProjectStatus,
  onSelect,
  onDismissed,
  ...sheetProps
}: ProjectPickerSheetProps): ReactElement {
  const { t } = useTranslation('ui');
  const [searchText, setSearchText] = useState('');
  const selectedProjectRef = useRef<Project | null>(null);
  const activeProjects = mapLoadable(useProjects(), listActiveProjects);
  const isSearchable =
    (getLoadedData(activeProjects)?.length ?? 0) > MAX_PROJECTS_WITHOUT_SEARCH;

  function selectProject(project: Project): void {
    selectedProjectRef.current ??= project;
    sheetProps.onClose();
  }

  function handleDismissed(): void {
    const project = selectedProjectRef.current;
    selectedProjectRef.current = null;
    setSearchText('');
    onDismissed?.();
    if (project) {
      onSelect(project);
    }
  }

  function renderRow(project: Project): ReactElement {
    const status = getProjectStatus?.(project);
    return (
      <ListRow
        key={project.id}
        title={project.title}
        subtitle={status?.text ?? listDetailLabels(project).join(' · ')}
        leading={
          <ProjectCover
            projectId={project.id}
            size={44}
            style={status?.isDisabled && styles.disabledCover}
          />
        }
        hasChevron={false}
        // A disabled row would dim the text that says why it cannot be picked.
        onPress={status?.isDisabled ? undefined : () => selectProject(project)}
      />
    );
  }

  function renderProjects(projects: Project[]): ReactElement {
    if (projects.length === 0) {
      return (
        <EmptyState
          icon={Music}
          title={t('projectPicker.emptyTitle')}
          message={t('projectPicker.emptyMessage')}
        />
      );
    }
    if (!isSearchable) {
      return <View>{projects.map(renderRow)}</View>;
    }
    return (
      <>
        <SearchField
          label={t('projectPicker.search')}
          value={searchText}
          containerStyle={styles.search}
          onChangeText={setSearchText}
        />
        <FlashList
          data={filterByTitle(projects, searchText)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListFooterComponent={SheetFooterSpacer}
          ListEmptyComponent={
            <EmptyState
              title={t('projectPicker.noMatchTitle')}
              message={t('projectPicker.noMatchMessage')}
            />
          }
        />
      </>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      layout={isSearchable ? 'list' : 'content'}
      onDismissed={handleDismissed}
    >
      <LoadableView loadable={activeProjects}>{renderProjects}</LoadableView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disabledCover: { opacity: 0.3 },
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
});
