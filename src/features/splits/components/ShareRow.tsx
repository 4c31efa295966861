import { formatShare, type SplitApproval } from '@couplet/domain';
import { isToday } from 'date-fns/isToday';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useIsCompactWidth } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { WriterAvatar } from '@/features/project';
import { formatDate, formatTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { getWriterName, type WriterShare } from '../services/splitLabels';
import { StatusLabel } from './StatusLabel';

interface ShareRowProps extends WriterShare {
  approval: SplitApproval | undefined;
  /** Whether a pending writer can still answer. */
  isOpen: boolean;
  /** How the share differs from the previous proposal. */
  changeLabel?: string;
}

function DecisionLabel({
  approval,
  isOpen,
}: Pick<ShareRowProps, 'approval' | 'isOpen'>): ReactElement {
  const { t } = useTranslation('splits');
  if (approval?.decision === 'approved') {
    const { decidedAt } = approval;
    const time = isToday(decidedAt) ? formatTime(decidedAt) : formatDate(decidedAt);
    return (
      <StatusLabel label={t('decision.approved', { time })} tone="success" icon={Check} />
    );
  }
  if (approval?.decision === 'countered') {
    return (
      <StatusLabel label={t('decision.countered')} tone="secondary" icon={CornerUpLeft} />
    );
  }
  return isOpen ? (
    <StatusLabel label={t('decision.pending')} tone="warning" icon={Clock} />
  ) : (
    <StatusLabel label={t('decision.unanswered')} tone="secondary" />
  );
}

export function ShareRow({
  writer,
  basisPoints,
  approval,
  isOpen,
  changeLabel,
}: ShareRowProps): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const isCompact = useIsCompactWidth();
  return (
    <View accessible testID={`share-${writer.id}`} style={styles.row}>
      <WriterAvatar writer={writer} size={isCompact ? 'md' : 'lg'} />
      <View style={styles.writer}>
        <Text variant="label" align="left" numberOfLines={2}>
          {getWriterName(writer, uid)}
        </Text>
        <DecisionLabel approval={approval} isOpen={isOpen} />
      </View>
      <View style={styles.figures}>
        <Text variant={isCompact ? 'subheading' : 'heading'} isTabular>
          {formatShare(basisPoints)}
          <Text variant="control" tone="secondary">
            {t('percentSign')}
          </Text>
        </Text>
        {changeLabel !== undefined && (
          <Text variant="small" tone="tertiary" isTabular>
            {changeLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 68,
    paddingVertical: SPACING.sm,
  },
  writer: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
});
