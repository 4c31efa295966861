import { getInitials, type BlockedProfile } from '@couplet/domain';
import { orderBy } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  LoadableView,
  Screen,
  ScreenHeader,
  showUndoToast,
  Text,
} from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/i18n';
import { useOwnDocuments } from '@/lib/queries';
import { useSession } from '@/lib/session';

import {
  blockedProfilesCollection,
  blockProfile,
  unblockProfile,
} from '../services/blockedProfiles';

function BlockedProfileRow({ profile }: { profile: BlockedProfile }): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const name = profile.displayName;

  function unblockWithUndo(): void {
    unblockProfile(session, profile.id);
    showUndoToast(t('block.unblocked', { name }), () => blockProfile(session, profile));
  }

  return (
    <ListRow
      title={name}
      subtitle={t('block.since', { date: formatDate(profile.createdAt) })}
      leading={
        <Avatar initials={getInitials(name)} color={COLORS.textSecondary} size="lg" />
      }
      trailing={
        <Button
          label={t('block.unblock')}
          aria-label={t('block.unblockName', { name })}
          variant="secondary"
          size="small"
          onPress={unblockWithUndo}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation('invitations');
  const blockedProfiles = useOwnDocuments(blockedProfilesCollection);

  function renderProfiles(profiles: BlockedProfile[]): ReactElement {
    if (profiles.length === 0) {
      return (
        <EmptyState
          icon={Ban}
          title={t('block.emptyTitle')}
          message={t('block.emptyMessage')}
        />
      );
    }
    return (
      <FlatList
        data={orderBy(profiles, ['createdAt'], ['desc'])}
        renderItem={({ item }) => <BlockedProfileRow profile={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="small" tone="secondary" style={styles.explanation}>
            {t('block.explanation')}
          </Text>
        }
      />
    );
  }

  return (
    <Screen hasBottomInset>
      <ScreenHeader title={t('block.title')} />
      <LoadableView
        loadable={blockedProfiles}
        skeleton={<ListSkeleton leading="avatar" />}
      >
        {renderProfiles}
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter },
  explanation: { marginBottom: SPACING.md },
});
