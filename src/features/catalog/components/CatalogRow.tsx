import type { CatalogItem } from '@couplet/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AvatarStack, IconButton, Text, Touchable } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { getWriter, ProjectCover } from '@/features/project';
import { useSession } from '@/lib/session';

import { openItem } from '../services/itemActions';
import { formatItemSummary, getItemName } from '../services/itemLabels';
import { FolderCover } from './FolderCover';

/** Below this width, in points at 100% text size, a row shows fewer avatars and details. */
const NARROW_WIDTH = 360;

interface CatalogRowProps {
  item: CatalogItem;
  now: number;
  /** Replaces the summary under the name. */
  subtitle?: ReactNode;
  onOpenOptions: (item: CatalogItem) => void;
}

export function CatalogRow({
  item,
  now,
  subtitle,
  onOpenOptions,
}: CatalogRowProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { uid } = useSession();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const name = getItemName(item);
  const project = item.kind === 'project' ? item.project : null;

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() => openItem(item)}
        onLongPress={() => onOpenOptions(item)}
      >
        {project ? <ProjectCover projectId={project.id} /> : <FolderCover />}
        <View style={styles.text}>
          <View style={styles.nameLine}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {project?.splitStatus === 'agreed' && (
              <View role="img" aria-label={t('splitAgreed')}>
                <BadgeCheck size={SIZES.iconSmall} color={COLORS.accent} />
              </View>
            )}
          </View>
          {subtitle ?? (
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {formatItemSummary(item, now, isNarrow ? 1 : 2)}
            </Text>
          )}
          {project?.pendingApproverIds.includes(uid) && (
            <Text variant="small" weight="semibold" tone="warning" numberOfLines={1}>
              {t('splitWaiting')}
            </Text>
          )}
        </View>
        {project && !subtitle && (
          <AvatarStack
            writers={project.memberIds.map((memberId) => getWriter(project, memberId))}
            size={isNarrow ? 'xs' : 'sm'}
            maxCount={isNarrow ? 2 : 3}
          />
        )}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="ghost"
        size={40}
        label={t('options', { name })}
        onPress={() => onOpenOptions(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, marginLeft: SPACING.xs },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
