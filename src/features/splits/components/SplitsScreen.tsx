import {
  canProposeSplit,
  getSplitStatus,
  type Project,
  type SplitProposal,
} from '@couplet/domain';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EmptyState,
  ListGroup,
  LoadableView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import { getWriter, ProjectRoute } from '@/features/project';
import { getLoadedData } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { useAreCreditDetailsEmpty, useSplitProposals } from '../hooks/useSplitData';
import { AuthorshipRow } from './AuthorshipRow';
import { CreditDetailsOffer } from './CreditDetailsOffer';
import { ExportSplitSheetRow } from './ExportSplitSheetRow';
import { ProposalDetails } from './ProposalDetails';
import { ProposalHistoryButton } from './ProposalHistoryButton';
import { SplitActions } from './SplitActions';
import { SplitHeadline } from './SplitHeadline';

function SplitsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.content}>
      <Skeleton width="55%" height={34} />
      <Skeleton width="75%" height={18} />
      <Skeleton height={10} />
      <Skeleton height={204} radius={RADII.card} />
    </SkeletonGroup>
  );
}

function SplitsContent({
  project,
  proposals,
}: {
  project: Project;
  proposals: SplitProposal[];
}): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const areCreditDetailsEmpty = useAreCreditDetailsEmpty();
  const [latestProposal, previousProposal] = proposals;
  const canPropose = canProposeSplit(project, latestProposal, uid);
  const isAgreed = getSplitStatus(latestProposal) === 'agreed';

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {latestProposal ? (
          <>
            <SplitHeadline project={project} latestProposal={latestProposal} />
            <ProposalDetails
              project={project}
              proposal={latestProposal}
              previousProposal={previousProposal}
            />
          </>
        ) : (
          <EmptyState
            icon={ChartPie}
            title={t('empty.title')}
            message={
              canPropose
                ? t('empty.canPropose')
                : t('empty.waitForOwner', {
                    name: getWriter(project, project.ownerId).displayName,
                  })
            }
          />
        )}
        <ListGroup>
          <AuthorshipRow project={project} />
          {areCreditDetailsEmpty && (
            <CreditDetailsOffer onPress={() => router.push('/settings/credit-details')} />
          )}
          {!isAgreed && latestProposal && <ExportSplitSheetRow project={project} />}
        </ListGroup>
      </ScrollView>
      {canPropose && <SplitActions project={project} latestProposal={latestProposal} />}
    </>
  );
}

function ProjectSplits({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('splits');
  const proposals = useSplitProposals(project);
  const history = getLoadedData(proposals) ?? [];
  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title={t('title')}
        subtitle={project.title}
        actions={
          history.length > 0 && (
            <ProposalHistoryButton project={project} proposals={history} />
          )
        }
      />
      <LoadableView loadable={proposals} skeleton={<SplitsSkeleton />}>
        {(data) => <SplitsContent project={project} proposals={data} />}
      </LoadableView>
    </Screen>
  );
}

export function SplitsScreen(): ReactElement {
  return <ProjectRoute>{(project) => <ProjectSplits project={project} />}</ProjectRoute>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
