import { formatShare, type Project, type SplitProposal } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListGroup, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';
import { useSession } from '@/lib/session';

import { listWriterShares, type WriterShare } from '../services/splitLabels';
import { ShareBar } from './ShareBar';
import { ShareRow } from './ShareRow';

interface ProposalDetailsProps {
  project: Project;
  proposal: SplitProposal;
  previousProposal: SplitProposal | undefined;
}

/** A proposal's shares with each writer's decision, and its note. */
export function ProposalDetails({
  project,
  proposal,
  previousProposal,
}: ProposalDetailsProps): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const shares = listWriterShares(project, proposal);

  function getChangeLabel({ writer, basisPoints }: WriterShare): string | undefined {
    const previousShare = previousProposal?.shares[writer.id];
    if (!previousProposal || previousShare === basisPoints) {
      return undefined;
    }
    return previousShare === undefined
      ? t('newShare')
      : t('previousShare', { share: formatShare(previousShare) });
  }

  return (
    <>
      <ShareBar
        shares={shares}
        isDimmed={proposal.hasMembershipChanged || proposal.status === 'superseded'}
      />
      <ListGroup>
        {shares.map((share) => (
          <ShareRow
            key={share.writer.id}
            {...share}
            approval={proposal.approvals[share.writer.id]}
            isOpen={proposal.status === 'open'}
            changeLabel={getChangeLabel(share)}
          />
        ))}
      </ListGroup>
      {proposal.note !== '' && (
        <Card style={styles.note}>
          <Text variant="overline" tone="secondary">
            {proposal.proposedBy === uid
              ? t('note.own')
              : t('note.other', {
                  name: getWriter(project, proposal.proposedBy).firstName,
                })}
          </Text>
          <Text selectable>{proposal.note}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs },
});
