import { splitSentences, type Project } from '@couplet/domain';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, showToast, Tag, Text } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { appendToPrivateNote } from '@/features/notes';
import { playHaptic } from '@/lib/haptics';
import { useSession } from '@/lib/session';

import { extractQuestions } from '../services/replyText';

interface AssistantReplyProps {
  project: Project;
  text: string;
}

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <Text selectable variant="input" style={styles.text}>
      {splitSentences(text).map((sentence, index) => (
        <Text
          key={index}
          variant="input"
          weight={sentence.isQuestion ? 'semibold' : 'regular'}
          style={styles.text}
        >
          {sentence.text}
        </Text>
      ))}
    </Text>
  );
}

/** Memoized, because the list renders on every keystroke in the composer. */
export const AssistantReply = memo(function AssistantReply({
  project,
  text,
}: AssistantReplyProps): ReactElement {
  const { t } = useTranslation('assistant');
  const session = useSession();
  const [isSaved, setIsSaved] = useState(false);

  function saveQuestions(): void {
    if (appendToPrivateNote(session, project, extractQuestions(text))) {
      playHaptic('success');
      setIsSaved(true);
    } else {
      showToast({ message: t('notes.full'), tone: 'error' });
    }
  }

  return (
    <View style={styles.reply}>
      {text.split('\n\n').map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      <View aria-live="polite" style={styles.saveRow}>
        {isSaved ? (
          <Tag icon={Check} tone="success" label={t('notes.saved')} />
        ) : (
          <Chip icon={Lock} label={t('notes.save')} onPress={saveQuestions} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: SPACING.sm },
  text: { lineHeight: 24 },
  saveRow: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
});
