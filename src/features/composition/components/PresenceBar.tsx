import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AvatarStack, Text, useIsCompactWidth } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';
import { SaveVersionButton } from '@/features/versions';
import { useSession } from '@/lib/session';

import { useEditorContext } from '../hooks/EditorContext';

export function PresenceBar({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('composition');
  const { uid } = useSession();
  const { editor } = useEditorContext();
  const isCompact = useIsCompactWidth();
  const statuses = useStore(
    editor.presence,
    useShallow((state) =>
      project.memberIds.map((id) => state.cowriterById[id]?.status ?? 'offline')
    )
  );
  const members = project.memberIds.map((id) => getWriter(project, id));
  const onlineWriters = members.filter((_, index) => statuses[index] !== 'offline');
  const typingWriters = members.filter((_, index) => statuses[index] === 'typing');

  function getSummary(): string {
    const activity = typingWriters.length > 0 ? 'typing' : 'here';
    const writers = activity === 'typing' ? typingWriters : onlineWriters;
    const [firstWriter] = writers;
    if (!firstWriter) return t('presence.alone');
    return writers.length === 1
      ? t(`presence.${activity}One`, { name: firstWriter.firstName })
      : t(`presence.${activity}Many`, { total: writers.length });
  }

  return (
    <View style={styles.bar}>
      <AvatarStack writers={[getWriter(project, uid), ...onlineWriters]} maxCount={4} />
      <Text variant="small" tone="secondary" numberOfLines={2} style={styles.summary}>
        {getSummary()}
      </Text>
      <SaveVersionButton projectId={project.id} isIconOnly={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gutter,
  },
  summary: { flex: 1 },
});
