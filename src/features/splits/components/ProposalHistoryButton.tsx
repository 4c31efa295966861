import type { Project, SplitProposal } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Sheet, Tag, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { getWriterName } from '../services/splitLabels';
import { ProposalDetails } from './ProposalDetails';

const STATUS_TONES = {
  open: 'warning',
  approved: 'accent',
  superseded: 'secondary',
} as const;

function ProposalHeading({
  project,
  proposal,
}: {
  project: Project;
  proposal: SplitProposal;
}): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const { status, hasMembershipChanged, proposedBy, createdAt } = proposal;
  const statusKey =
    status === 'superseded' && hasMembershipChanged ? 'membershipChanged' : status;
  return (
    <View style={styles.heading}>
      <Text variant="control" style={styles.headingText}>
        {t('history.entry', {
          name: getWriterName(getWriter(project, proposedBy), uid),
          time: formatDateTime(createdAt),
        })}
      </Text>
      <Tag
        label={t(`history.status.${statusKey}`)}
        tone={STATUS_TONES[status]}
        size="small"
      />
    </View>
  );
}

/** `proposals` is newest first. */
export function ProposalHistoryButton({
  project,
  proposals,
}: {
  project: Project;
  proposals: SplitProposal[];
}): ReactElement {
  const { t } = useTranslation('splits');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={History}
        label={t('history.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('history.title')}
        layout="list"
      >
        <FlashList
          data={proposals}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <View style={styles.entry}>
              <ProposalHeading project={project} proposal={item} />
              <ProposalDetails
                project={project}
                proposal={item}
                previousProposal={proposals[index + 1]}
              />
            </View>
          )}
          nestedScrollEnabled
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xxl,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headingText: { flex: 1 },
});
