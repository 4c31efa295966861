import {
  getSplitStatus,
  listPendingApproverIds,
  type Project,
  type SplitProposal,
} from '@couplet/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text, Touchable } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useSplitProposals } from '../hooks/useSplitData';
import {
  formatNamedShare,
  getStatusLabel,
  listWriterShares,
} from '../services/splitLabels';
import { ShareBar } from './ShareBar';
import { StatusLabel, type StatusLabelProps } from './StatusLabel';

const STATUS_STYLES = {
  none: { tone: 'secondary' },
  open: { tone: 'secondary', icon: Clock },
  agreed: { tone: 'accent', icon: BadgeCheck },
  outdated: { tone: 'warning', icon: TriangleAlert },
} as const;

function getCardStatus(
  latestProposal: SplitProposal | undefined,
  uid: string
): StatusLabelProps {
  if (latestProposal && listPendingApproverIds(latestProposal).includes(uid)) {
    return {
      label: i18n.t('status.waitingForYou', { ns: 'splits' }),
      tone: 'warning',
      icon: Clock,
    };
  }
  return {
    label: getStatusLabel(latestProposal),
    ...STATUS_STYLES[getSplitStatus(latestProposal)],
  };
}

function ShareSummary({
  project,
  proposal,
}: {
  project: Project;
  proposal: SplitProposal;
}): ReactElement {
  const shares = listWriterShares(project, proposal);
  return (
    <>
      <ShareBar shares={shares} isDimmed={proposal.hasMembershipChanged} />
      <View style={[styles.legend, shares.length <= 3 && styles.spreadLegend]}>
        {shares.map((share) => (
          <Text key={share.writer.id} variant="small" tone="secondary" isTabular>
            {formatNamedShare(share)}
          </Text>
        ))}
      </View>
    </>
  );
}

export function SplitsCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const proposals = useSplitProposals(project);
  const latestProposal = proposals.status === 'ready' ? proposals.data[0] : undefined;

  return (
    <Touchable onPress={() => router.push(`/project/${project.id}/splits`)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="subheading" style={styles.title}>
            {t('title')}
          </Text>
          {proposals.status === 'ready' && (
            <StatusLabel {...getCardStatus(latestProposal, uid)} />
          )}
          <ChevronRight size={18} color={COLORS.textTertiary} />
        </View>
        {proposals.status === 'loading' && <Skeleton height={40} />}
        {latestProposal && <ShareSummary project={project} proposal={latestProposal} />}
        {proposals.status === 'ready' && !latestProposal && (
          <Text variant="small" tone="secondary">
            {t('empty.card')}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1, marginRight: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  spreadLegend: { justifyContent: 'space-between' },
});
