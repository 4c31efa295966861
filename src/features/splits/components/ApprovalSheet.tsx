import { formatShare, type Project, type SplitProposal } from '@couplet/domain';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, ListGroup, showToast, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useIsOnline, useSession } from '@/lib/session';

import { useAreCreditDetailsEmpty } from '../hooks/useSplitData';
import { approveSplit } from '../services/proposals';
import { formatShareList } from '../services/splitLabels';
import { CreditDetailsOffer } from './CreditDetailsOffer';
import { SupersededBanner } from './SupersededBanner';

interface ApprovalSheetProps {
  project: Project;
  /** The proposal that was on screen when the writer pressed Approve. `null` closes the sheet. */
  proposal: SplitProposal | null;
  latestProposal: SplitProposal;
  onClose: () => void;
}

export function ApprovalSheet({
  project,
  proposal,
  latestProposal,
  onClose,
}: ApprovalSheetProps): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  const areCreditDetailsEmpty = useAreCreditDetailsEmpty();
  const shouldOpenCreditDetailsRef = useRef(false);
  const shownProposal = proposal ?? latestProposal;
  const isSuperseded =
    shownProposal.id !== latestProposal.id || latestProposal.hasMembershipChanged;

  async function approveShownProposal(): Promise<void> {
    const { status } = await approveSplit(session, {
      projectId: project.id,
      proposalId: shownProposal.id,
    });
    playHaptic('success');
    // An agreement shows in the heading, so it needs no toast.
    if (status !== 'approved') {
      showToast({ message: t('approval.approved'), tone: 'success' });
    }
  }

  function requestCreditDetails(): void {
    shouldOpenCreditDetailsRef.current = true;
    onClose();
  }

  function handleDismissed(): void {
    if (shouldOpenCreditDetailsRef.current) {
      shouldOpenCreditDetailsRef.current = false;
      router.push('/settings/credit-details');
    }
  }

  return (
    <ConfirmSheet
      isOpen={proposal !== null}
      title={t('approval.title', {
        share: formatShare(shownProposal.shares[session.uid] ?? 0),
      })}
      message={formatShareList(project, shownProposal)}
      confirmLabel={t('approval.confirm')}
      isConfirmDisabled={isSuperseded || !isOnline}
      onConfirm={approveShownProposal}
      onClose={onClose}
      onDismissed={handleDismissed}
    >
      {isSuperseded && (
        <SupersededBanner project={project} latestProposal={latestProposal} />
      )}
      {!isOnline && <Banner message={t('common:needsConnection')} />}
      <Text variant="small" tone="secondary">
        {t('permanenceNotice')}
      </Text>
      {areCreditDetailsEmpty && (
        <ListGroup>
          <CreditDetailsOffer onPress={requestCreditDetails} />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
