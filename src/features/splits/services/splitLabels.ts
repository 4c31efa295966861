import {
  formatShare,
  getSplitStatus,
  listPendingApproverIds,
  type Project,
  type SharesByMemberId,
  type SplitProposal,
} from '@couplet/domain';

import { getWriter, type Writer } from '@/features/project';
import { i18n } from '@/lib/i18n';

export interface WriterShare {
  writer: Writer;
  basisPoints: number;
}

export function listWriterShares(
  project: Pick<Project, 'participants'>,
  { memberIds, shares }: { memberIds: string[]; shares: SharesByMemberId }
): WriterShare[] {
  return memberIds.map((uid) => ({
    writer: getWriter(project, uid),
    basisPoints: shares[uid] ?? 0,
  }));
}

export function formatPercentage(basisPoints: number): string {
  return i18n.t('percentage', { ns: 'splits', share: formatShare(basisPoints) });
}

/** "You" for the signed-in user, and otherwise the display name. */
export function getWriterName({ id, displayName }: Writer, ownId: string): string {
  return id === ownId ? i18n.t('you') : displayName;
}

/** "Tess 40%" */
export function formatNamedShare({ writer, basisPoints }: WriterShare): string {
  return i18n.t('namedShare', {
    ns: 'splits',
    name: writer.firstName,
    share: basisPoints / 100,
  });
}

/** "Tess 40% · Idris 60%" */
export function formatShareList(project: Project, proposal: SplitProposal): string {
  return listWriterShares(project, proposal).map(formatNamedShare).join(' · ');
}

export function getStatusLabel(latestProposal: SplitProposal | undefined): string {
  const memberCount = latestProposal?.memberIds.length ?? 0;
  const pendingCount = latestProposal ? listPendingApproverIds(latestProposal).length : 0;
  return i18n.t(`status.${getSplitStatus(latestProposal)}`, {
    ns: 'splits',
    approvedCount: memberCount - pendingCount,
    memberCount,
  });
}
