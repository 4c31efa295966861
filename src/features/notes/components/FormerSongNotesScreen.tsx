import type { PrivateNote } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  CardListSkeleton,
  copyText,
  EmptyState,
  IconButton,
  LoadableView,
  Screen,
  ScreenHeader,
  showUndoToast,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useFormerSongNotes } from '../hooks/useFormerSongNotes';
import { saveNoteBody } from '../services/privateNotes';

function NoteCard({ note }: { note: PrivateNote }): ReactElement {
  const { t } = useTranslation('notes');
  const session = useSession();
  const project = { id: note.id, title: note.projectTitle };

  const deleteNote = (): void => {
    saveNoteBody(session, project, { baseBody: note.body, body: '' });
    showUndoToast(t('formerSongs.deleted'), () =>
      saveNoteBody(session, project, { baseBody: '', body: note.body })
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={2}>
            {note.projectTitle}
          </Text>
          <Text variant="small" tone="secondary">
            {formatDate(note.updatedAt)}
          </Text>
        </View>
        <IconButton
          icon={Copy}
          variant="ghost"
          label={t('formerSongs.copy', { title: note.projectTitle })}
          onPress={() => copyText(note.body)}
        />
        <IconButton
          icon={Trash}
          variant="ghost"
          label={t('formerSongs.delete', { title: note.projectTitle })}
          onPress={deleteNote}
        />
      </View>
      <Text selectable>{note.body}</Text>
    </Card>
  );
}

export function FormerSongNotesScreen(): ReactElement {
  const { t } = useTranslation('notes');
  const notes = useFormerSongNotes();
  return (
    <Screen hasBottomInset>
      <ScreenHeader title={t('formerSongs.title')} subtitle={t('privacy')} />
      <LoadableView
        loadable={notes}
        skeleton={<CardListSkeleton cardCount={3} cardHeight={128} />}
      >
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon={Lock}
              title={t('formerSongs.emptyTitle')}
              message={t('formerSongs.emptyMessage')}
            />
          ) : (
            <FlashList
              data={data}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <NoteCard note={item} />}
              contentContainerStyle={styles.list}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter },
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  cardHeader: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
