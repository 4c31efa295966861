import type { Line } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, Sheet, showToast } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { restoreDeletedLine, useDeletedLines } from '@/features/lyrics';
import { getWriter } from '@/features/project';
import { formatRelativeTime } from '@/lib/i18n';

import type { HistoryProps } from './historyProps';
import { LineHistorySheet } from './LineHistorySheet';
import { LineTextCard } from './LineTextCard';
import { RestoreButton } from './RestoreButton';

/** `useDeletedLines` renders on every edit, so this is mounted only while the sheet is open. */
function DeletedLineList(props: HistoryProps): ReactElement {
  const { project, lyrics, onCommand } = props;
  const { t } = useTranslation('lineHistory', { keyPrefix: 'deletedLines' });
  const lines = useDeletedLines(lyrics);
  const [historyLineId, setHistoryLineId] = useState<string | null>(null);

  function restoreLine(lineId: string): void {
    const result = restoreDeletedLine(lyrics, lineId);
    onCommand(result);
    if (result.status === 'applied') showToast({ message: t('restored') });
  }

  function renderLine({ id, authorId, text, deletedAt, updatedAt }: Line): ReactElement {
    const author = getWriter(project, authorId);
    return (
      <View style={styles.item}>
        <LineTextCard
          writer={author}
          title={t('author', { name: author.displayName })}
          caption={t('cutAt', { time: formatRelativeTime(deletedAt ?? updatedAt) })}
          text={text}
        >
          <IconButton
            icon={History}
            variant="ghost"
            size={36}
            label={t('history', { text })}
            style={styles.historyButton}
            onPress={() => setHistoryLineId(id)}
          />
          <RestoreButton text={text} onPress={() => restoreLine(id)} />
        </LineTextCard>
      </View>
    );
  }

  return (
    <>
      {lines.length === 0 ? (
        <EmptyState icon={Scissors} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <FlashList
          nestedScrollEnabled
          data={lines}
          keyExtractor={(line) => line.id}
          renderItem={({ item }) => renderLine(item)}
          contentContainerStyle={styles.list}
        />
      )}
      <LineHistorySheet
        {...props}
        lineId={historyLineId}
        onClose={() => setHistoryLineId(null)}
      />
    </>
  );
}

export function DeletedLinesSheet({
  isOpen,
  ...props
}: HistoryProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('lineHistory', { keyPrefix: 'deletedLines' });
  return (
    <Sheet
      layout="list"
      isOpen={isOpen}
      title={t('title')}
      subtitle={t('subtitle')}
      onClose={props.onClose}
    >
      <DeletedLineList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xxl },
  item: { paddingBottom: SPACING.md },
  historyButton: { marginHorizontal: -SPACING.sm },
});
