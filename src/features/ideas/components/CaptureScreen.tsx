import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { navigateBack, Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/lib/session';

import { NEW_IDEA_DRAFT_ID } from '../services/drafts';
import { showIdeaSaved, type CaptureMode } from '../services/ideaActions';
import { createTextIdea } from '../services/ideas';
import { AudioCapture } from './AudioCapture';
import { LyricForm } from './LyricForm';

const MODES: CaptureMode[] = ['audio', 'lyric'];

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation('ideas');
  const session = useSession();
  const params = useLocalSearchParams<{ mode?: string }>();
  const [selectedMode, setSelectedMode] = useState<CaptureMode | null>(null);
  const mode = selectedMode ?? (params.mode === 'lyric' ? 'lyric' : 'audio');

  function saveLyric(text: string): void {
    showIdeaSaved(createTextIdea(session, text));
    navigateBack();
  }

  return (
    <Screen>
      <ScreenHeader backVariant="close">
        <SegmentedControl
          label={t('capture.modeLabel')}
          options={MODES.map((value) => ({ value, label: t(`capture.${value}`) }))}
          value={mode}
          style={styles.modes}
          onChange={setSelectedMode}
        />
      </ScreenHeader>
      {mode === 'audio' ? (
        <AudioCapture
          // Only opening the screen starts a recording. Switching back to Audio does not.
          startsOnMount={selectedMode === null}
          onWriteInstead={() => setSelectedMode('lyric')}
        />
      ) : (
        <LyricForm
          draftId={NEW_IDEA_DRAFT_ID}
          submitLabel={t('capture.save')}
          onSubmit={saveLyric}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Mirrors the close button, which centres the control.
  modes: { marginRight: SIZES.touchTarget + SPACING.md },
});
