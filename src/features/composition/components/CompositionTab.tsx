import type { Project } from '@couplet/domain';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LoadableView, useToastClearance } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useLyrics, useLyricsLoadState } from '@/features/lyrics';
import { DockedPlayer } from '@/features/moodboard';
import { useIsOnline } from '@/lib/session';

import { EditorContext } from '../hooks/EditorContext';
import { usePresenceConnection } from '../hooks/usePresenceConnection';
import { stopEditing } from '../services/editorCommands';
import { createEditor } from '../stores/editor';
import { ConflictReview } from './ConflictReview';
import { EditorSheets } from './EditorSheets';
import { EditorToolbar } from './EditorToolbar';
import { LyricList } from './LyricList';
import { LyricsSkeleton } from './LyricsSkeleton';
import { PresenceBar } from './PresenceBar';

/** It must reach the bottom edge of the screen, from which the toolbar rises with the keyboard. */
export function CompositionTab({ project }: { project: Project }): ReactElement {
  const { participants } = project;
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const lyrics = useLyrics(project.id);
  const loadState = useLyricsLoadState(lyrics);
  const editor = useMemo(() => createEditor(lyrics), [lyrics]);
  const context = useMemo(() => ({ editor, participants }), [editor, participants]);
  const isEditing = useStore(editor.focus, (state) => state.activeRowId !== null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [openConflictId, setOpenConflictId] = useState<string | null>(null);
  usePresenceConnection(editor, project);
  useToastClearance(isEditing ? toolbarHeight : footerHeight);

  const openConflict = useCallback(
    (conflictId: string | null) => {
      stopEditing(editor);
      setOpenConflictId(conflictId);
    },
    [editor]
  );

  return (
    <EditorContext value={context}>
      <View style={styles.tab}>
        {/* Above a keyboard, a small phone has no room for both it and the offline banner. */}
        {(isOnline || !isEditing) && <PresenceBar project={project} />}
        <View style={styles.tab}>
          <LoadableView loadable={loadState} skeleton={<LyricsSkeleton />}>
            {() => (
              <LyricList toolbarHeight={toolbarHeight} onOpenConflict={openConflict} />
            )}
          </LoadableView>
        </View>
        <View
          style={!isEditing && { marginBottom: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <ConflictReview
            isBannerHidden={isEditing}
            openConflictId={openConflictId}
            onOpenConflict={openConflict}
          />
          {!isEditing && <DockedPlayer project={project} style={styles.player} />}
        </View>
        {isEditing && (
          <EditorToolbar project={project} onHeightChange={setToolbarHeight} />
        )}
        <EditorSheets project={project} />
      </View>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  player: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
  tab: { flex: 1 },
});
