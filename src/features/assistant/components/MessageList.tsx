import type { Project } from '@couplet/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  EmptyState,
  ListSkeleton,
  LoadableView,
  SheetFooterSpacer,
  Text,
} from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

import type { Conversation } from '../hooks/useConversation';
import { AssistantReply } from './AssistantReply';
import { WriterMessage } from './WriterMessage';

interface MessageListProps {
  project: Project;
  conversation: Conversation;
}

function ThinkingIndicator(): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <View role="status" aria-live="polite" style={styles.thinking}>
      <ActivityIndicator aria-hidden color={COLORS.accent} />
      <Text tone="secondary">{t('thinking')}</Text>
    </View>
  );
}

export function MessageList({
  project,
  conversation: { messages, pendingText },
}: MessageListProps): ReactElement {
  const { t } = useTranslation('assistant');
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  useEffect(() => {
    if (isKeyboardVisible) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isKeyboardVisible]);

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <Text variant="small" tone="secondary" align="center">
        {t('privacy')}
      </Text>
      <LoadableView
        loadable={messages}
        skeleton={<ListSkeleton rowCount={3} leading="none" style={styles.skeleton} />}
      >
        {(loadedMessages) =>
          loadedMessages.length === 0 && pendingText === null ? (
            <EmptyState
              title={t('empty.title')}
              message={t('empty.message')}
              style={styles.empty}
            />
          ) : (
            loadedMessages.map(({ id, role, text }) =>
              role === 'user' ? (
                <WriterMessage key={id} text={text} />
              ) : (
                <AssistantReply key={id} project={project} text={text} />
              )
            )
          )
        }
      </LoadableView>
      {pendingText !== null && (
        <>
          <WriterMessage text={pendingText} />
          <ThinkingIndicator />
        </>
      )}
      <SheetFooterSpacer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    marginHorizontal: SPACING.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.borderStrong,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
  skeleton: { paddingHorizontal: 0 },
  empty: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  thinking: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
