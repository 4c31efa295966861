import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useTabBarInset } from '@/components/navigation';
import {
  Banner,
  Button,
  CardListSkeleton,
  copyText,
  EmptyState,
  LargeTitleHeader,
  LoadableView,
  Screen,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { InviteCodeSheet } from '@/features/invitations';
import { useOwnProfile } from '@/features/profile';
import { useIsOnline } from '@/lib/session';

import { useInboxItems } from '../hooks/useInboxItems';
import type { InboxItem } from '../services/inboxItems';
import { InvitationCard } from './InvitationCard';
import { WaitingSplitCard } from './WaitingSplitCard';

function EmptyInbox(): ReactElement {
  const { t } = useTranslation('inbox');
  const { handle } = useOwnProfile();
  return (
    <EmptyState
      icon={Inbox}
      title={t('emptyTitle')}
      message={t('emptyMessage', { handle })}
    >
      <Button
        label={t('copyHandle')}
        variant="secondary"
        onPress={() => void copyText(`@${handle}`)}
      />
    </EmptyState>
  );
}

function renderItem({ item }: { item: InboxItem }): ReactElement {
  return item.kind === 'invitation' ? (
    <InvitationCard invitation={item.invitation} />
  ) : (
    <WaitingSplitCard project={item.project} />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const inboxItems = useInboxItems();
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  return (
    <Screen>
      <LargeTitleHeader
        title={t('title')}
        actions={
          <Button
            label={t('enterCode')}
            icon={Ticket}
            variant="secondary"
            size="small"
            onPress={() => setIsCodeSheetOpen(true)}
          />
        }
      />
      {!isOnline && (
        <Banner icon={CloudOff} message={t('offline')} style={styles.banner} />
      )}
      <LoadableView
        loadable={inboxItems}
        skeleton={<CardListSkeleton cardCount={2} cardHeight={140} />}
      >
        {(items) => (
          <FlatList
            data={items}
            renderItem={renderItem}
            ListEmptyComponent={EmptyInbox}
            contentContainerStyle={[styles.list, { paddingBottom }]}
          />
        )}
      </LoadableView>
      <InviteCodeSheet
        isOpen={isCodeSheetOpen}
        onClose={() => setIsCodeSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  list: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
