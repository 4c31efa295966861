import type { Project } from '@couplet/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { ProjectCover } from '@/features/project';

export function WaitingSplitCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <Card style={styles.card}>
      <ListRow
        title={project.title}
        subtitle={t('split.waiting')}
        leading={<ProjectCover projectId={project.id} />}
        onPress={() => router.push(`/project/${project.id}/splits`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
