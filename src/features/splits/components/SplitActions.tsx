import {
  formatShare,
  getSplitStatus,
  listPendingApproverIds,
  type Project,
  type SplitProposal,
} from '@couplet/domain';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter, Text } from '@/components/ui';
import { useIsOnline, useSession } from '@/lib/session';

import { useSplitEditor } from '../hooks/useSplitEditor';
import { useSplitSheetExport } from '../hooks/useSplitSheetExport';
import { ApprovalSheet } from './ApprovalSheet';
import { SplitEditorSheet } from './SplitEditorSheet';

interface SplitActionsProps {
  project: Project;
  latestProposal: SplitProposal | undefined;
}

/** The buttons at the foot of the Splits screen, and the sheets that they open. */
export function SplitActions({
  project,
  latestProposal,
}: SplitActionsProps): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const editor = useSplitEditor(project, latestProposal);
  const { startExport, isExporting } = useSplitSheetExport(project.id);
  const [proposalToApprove, setProposalToApprove] = useState<SplitProposal | null>(null);
  const status = getSplitStatus(latestProposal);
  const isSplitInForce = status === 'open' || status === 'agreed';

  return (
    <ScreenFooter>
      {!isOnline && (
        <Text role="status" variant="small" tone="warning" align="center">
          {t('actions.offline')}
        </Text>
      )}
      {latestProposal && listPendingApproverIds(latestProposal).includes(uid) && (
        <Button
          label={t('actions.approve', {
            share: formatShare(latestProposal.shares[uid] ?? 0),
          })}
          icon={Check}
          isDisabled={!isOnline}
          onPress={() => setProposalToApprove(latestProposal)}
        />
      )}
      {status === 'agreed' && (
        <Button
          label={t('export.title')}
          icon={Share}
          isLoading={isExporting}
          isDisabled={!isOnline}
          onPress={startExport}
        />
      )}
      <Button
        label={t(isSplitInForce ? 'actions.proposeChange' : 'actions.propose')}
        variant={isSplitInForce ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        onPress={editor.openSheet}
      />
      <SplitEditorSheet project={project} editor={editor} />
      {latestProposal && (
        <ApprovalSheet
          project={project}
          proposal={proposalToApprove}
          latestProposal={latestProposal}
          onClose={() => setProposalToApprove(null)}
        />
      )}
    </ScreenFooter>
  );
}
