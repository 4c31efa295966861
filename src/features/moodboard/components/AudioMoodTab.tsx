import type { Project } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  LoadableView,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import { getLoadedData } from '@/lib/queries';

import { useBoardPickers } from '../hooks/useBoardPickers';
import { useMoodBoard } from '../hooks/useMoodBoard';
import type { BoardDialog } from './boardDialogs';
import { BoardMenus } from './BoardMenus';
import { BoardSheets } from './BoardSheets';
import { EmptyBoard } from './EmptyBoard';
import { EmptyMainTrackCard, MainTrackCard } from './MainTrackCard';
import { MoodCard } from './MoodCard';

/** Each cell pads itself by half of the gap between cards. */
const CELL_PADDING = SPACING.xs;

function BoardSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={250} radius={RADII.card} />
      <Skeleton width={110} height={20} />
      <View style={styles.skeletonRow}>
        <Skeleton width="49%" height={180} radius={RADII.card} />
        <Skeleton width="49%" height={130} radius={RADII.card} />
      </View>
    </SkeletonGroup>
  );
}

export function AudioMoodTab({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('moodboard');
  const insets = useSafeAreaInsets();
  const board = useMoodBoard(project);
  const pickers = useBoardPickers(project.id);
  const [dialog, setDialog] = useState<BoardDialog | null>(null);
  const dialogProps = { project, dialog, onChangeDialog: setDialog };
  const {
    mainTrack = null,
    entries = [],
    isUncached = false,
  } = getLoadedData(board) ?? {};

  const header = (
    <View style={styles.header}>
      {mainTrack ? (
        <MainTrackCard project={project} track={mainTrack} onOpenDialog={setDialog} />
      ) : (
        <EmptyMainTrackCard picker={pickers.mainTrack} onOpenDialog={setDialog} />
      )}
      <SectionHeader
        title={t('board.title')}
        action={
          <Button
            size="small"
            variant="secondary"
            icon={Plus}
            label={t('board.add')}
            aria-label={t('add.title')}
            isLoading={pickers.image.isImporting || pickers.clip.isImporting}
            onPress={() => setDialog({ kind: 'add' })}
          />
        }
      />
      {entries.length === 0 && <EmptyBoard isUncached={isUncached} />}
    </View>
  );

  return (
    <>
      <LoadableView loadable={board} skeleton={<BoardSkeleton />}>
        {() => (
          <FlashList
            masonry
            numColumns={2}
            data={entries}
            keyExtractor={({ item }) => item.id}
            getItemType={({ item }) => item.kind}
            // New items appear at the top, which must not be scrolled out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            contentContainerStyle={{
              paddingHorizontal: SPACING.gutter - CELL_PADDING,
              paddingBottom: insets.bottom + SPACING.lg,
            }}
            renderItem={({ item: entry }) => (
              <View style={styles.cell}>
                <MoodCard project={project} entry={entry} onOpenDialog={setDialog} />
              </View>
            )}
          />
        )}
      </LoadableView>
      <BoardMenus {...dialogProps} entries={entries} pickers={pickers} />
      <BoardSheets {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: CELL_PADDING, paddingTop: SPACING.sm },
  cell: { padding: CELL_PADDING },
  skeleton: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
