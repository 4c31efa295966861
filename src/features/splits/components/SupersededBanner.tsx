import type { Project, SplitProposal } from '@couplet/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getWriter } from '@/features/project';
import { useSession } from '@/lib/session';

import { formatShareList, getWriterName } from '../services/splitLabels';

interface SupersededBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  project: Project;
  latestProposal: SplitProposal;
}

/** Tells a writer in the middle of a decision that the split changed, with the new figures. */
export function SupersededBanner({
  project,
  latestProposal,
  action,
}: SupersededBannerProps): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const message = latestProposal.hasMembershipChanged
    ? t('superseded.byMembership')
    : t('superseded.byProposal', {
        name: getWriterName(getWriter(project, latestProposal.proposedBy), uid),
        shares: formatShareList(project, latestProposal),
      });
  return <Banner message={message} action={action} />;
}
