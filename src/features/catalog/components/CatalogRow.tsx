import type { CatalogItem } from '@couplet/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AvatarStack,
  IconButton,
  Text,
  Touchable,
  useIsCompactWidth,
} from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { getWriter, ProjectCover } from '@/features/project';
import { useSession } from '@/lib/session';

import { openItem } from '../services/itemActions';
import { formatItemSummary, getItemName } from '../services/itemLabels';
import { FolderCover } from './FolderCover';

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
  const isCompact = useIsCompactWidth();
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
            <Text variant="label" numberOfLines={isCompact ? 2 : 1} style={styles.name}>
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
              {formatItemSummary(item, now, isCompact ? 1 : 2)}
            </Text>
          )}
          {project?.pendingApproverIds.includes(uid) && (
            <Text variant="small" weight="semibold" tone="warning">
              {t('splitWaiting')}
            </Text>
          )}
        </View>
        {project && !subtitle && (
          <AvatarStack
            writers={project.memberIds.map((memberId) => getWriter(project, memberId))}
            size={isCompact ? 'xs' : 'sm'}
            maxCount={isCompact ? 2 : 3}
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
