import { getSplitStatus, type Project, type SplitProposal } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { getStatusLabel } from '../services/splitLabels';

export function SplitHeadline({
  project,
  latestProposal,
}: {
  project: Project;
  latestProposal: SplitProposal;
}): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const { uid } = useSession();
  const { number, proposedBy, createdAt } = latestProposal;
  const status = getSplitStatus(latestProposal);
  const origin = t(number === 1 ? 'proposed.first' : 'proposed.change', {
    name: proposedBy === uid ? t('common:you') : getWriter(project, proposedBy).firstName,
    time: formatDateTime(createdAt),
  });
  return (
    <View aria-live="polite" style={styles.headline}>
      <Text
        role="heading"
        variant="title"
        tone={status === 'agreed' ? 'accent' : 'primary'}
      >
        {getStatusLabel(latestProposal)}
      </Text>
      <Text tone="secondary">
        {status === 'outdated' ? t('outdatedMessage') : origin}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
