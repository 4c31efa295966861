import { LIMITS } from '@couplet/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, Chip, ChipRow, IconButton, TextInput } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { getRefusalReason } from '@/lib/firebase';
import { getErrorMessage } from '@/lib/i18n';
import { useIsOnline } from '@/lib/session';

import type { Conversation } from '../hooks/useConversation';

const STARTER_KEYS = ['hook', 'bridge', 'verse', 'start'] as const;

function StarterPrompts({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.starters}>
      <ChipRow label={t('starters.label')}>
        {STARTER_KEYS.map((key) => (
          <Chip
            key={key}
            variant="outline"
            label={t(`starters.${key}`)}
            onPress={() => onSelect(t(`starters.${key}`))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function FailureBanner({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  return getRefusalReason(error) === 'rateLimited' ? (
    <Banner icon={Clock} message={message} />
  ) : (
    <Banner
      tone="error"
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function MessageComposer({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { draftText, pendingText, error, setDraftText, sendText } = conversation;
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const messageLength = draftText.trim().length;
  const excessCount = messageLength - LIMITS.shortTextLength;
  const isReady = isOnline && pendingText === null;

  function submitText(text: string): void {
    // The keyboard would cover the reply.
    Keyboard.dismiss();
    sendText(text);
  }

  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('offline')} />}
      {isOnline && error && (
        <FailureBanner error={error} onRetry={() => submitText(draftText)} />
      )}
      {excessCount > 0 && (
        <Banner
          tone="error"
          message={t('tooLong', { limit: LIMITS.shortTextLength, excessCount })}
        />
      )}
      {isReady && draftText === '' && <StarterPrompts onSelect={submitText} />}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('inputLabel')}
          placeholder={t('inputLabel')}
          placeholderTextColor={COLORS.textSecondary}
          value={draftText}
          readOnly={pendingText !== null}
          onChangeText={setDraftText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('send')}
          isDisabled={!isReady || messageLength === 0 || excessCount > 0}
          onPress={() => submitText(draftText)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  starters: { marginHorizontal: -SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 110,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.fill,
  },
});
