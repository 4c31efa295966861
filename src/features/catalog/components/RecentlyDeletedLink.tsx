import type { Project } from '@couplet/domain';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';

export function RecentlyDeletedLink({
  projects,
}: {
  projects: Project[];
}): ReactElement | null {
  const { t } = useTranslation('catalog');
  if (projects.length === 0) {
    return null;
  }
  return (
    <ListGroup style={styles.group}>
      <ListRow
        icon={Trash}
        title={t('deleted.title')}
        value={String(projects.length)}
        onPress={() => router.navigate('/recently-deleted')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.md, marginHorizontal: SPACING.gutter },
});
