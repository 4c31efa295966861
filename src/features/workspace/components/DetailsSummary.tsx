import type { Project } from '@couplet/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag, Text, Touchable, useIsCompactWidth } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { listDetailLabels, ProjectCover } from '@/features/project';

import { useDetailsEditor } from '../hooks/useDetailsEditor';
import { DetailsSheet } from './DetailsSheet';

/** A longer title takes a smaller size, so that the cards below stay in view. */
const LONG_TITLE_LENGTH = 30;

export function DetailsSummary({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('project');
  const editor = useDetailsEditor(project);
  const labels = listDetailLabels(project);
  const isCompact = useIsCompactWidth();
  const tags = (
    <View style={styles.tags}>
      {labels.map((label) => (
        <Tag key={label} label={label} tone="primary" size="regular" />
      ))}
      {labels.length === 0 && (
        <Tag label={t('details.addDetails')} icon={Plus} size="regular" />
      )}
    </View>
  );

  return (
    <View>
      <Touchable
        label={[t('details.edit'), project.title, ...labels].join(', ')}
        style={styles.summary}
        onPress={editor.openSheet}
      >
        <View style={styles.row}>
          <ProjectCover projectId={project.id} size={isCompact ? 56 : 76} />
          <View style={styles.text}>
            <Text
              variant={
                project.title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'
              }
            >
              {project.title}
            </Text>
            {!isCompact && tags}
          </View>
          <PencilLine size={SIZES.icon} color={COLORS.textSecondary} />
        </View>
        {isCompact && tags}
      </Touchable>
      <DetailsSheet editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 6, marginLeft: SPACING.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
