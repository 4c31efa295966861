import { countDaysUntilPurge, type Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, showToast } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter, ProjectCover, restoreProject } from '@/features/project';
import { useSession } from '@/lib/session';

interface DeletedProjectRowProps {
  project: Project;
  now: number;
}

export function DeletedProjectRow({
  project,
  now,
}: DeletedProjectRowProps): ReactElement {
  const { t } = useTranslation('catalog');
  const session = useSession();
  const dayCount = countDaysUntilPurge(project.deletedAt ?? now, now);
  const daysLeft = t('deleted.daysLeft', { count: dayCount });
  const deleter = getWriter(project, project.deletedById ?? project.ownerId);

  function handleRestore(): void {
    restoreProject(session, project.id);
    showToast({ message: t('deleted.restored') });
  }

  return (
    <ListRow
      title={project.title}
      subtitle={
        deleter.id === session.uid
          ? daysLeft
          : `${t('deleted.deletedBy', { name: deleter.displayName })} · ${daysLeft}`
      }
      leading={<ProjectCover projectId={project.id} style={styles.cover} />}
      trailing={
        project.ownerId === session.uid &&
        dayCount > 0 && (
          <Button
            label={t('deleted.restore')}
            aria-label={t('deleted.restoreSong', { title: project.title })}
            variant="secondary"
            size="small"
            onPress={handleRestore}
          />
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter },
  cover: { opacity: 0.55 },
});
