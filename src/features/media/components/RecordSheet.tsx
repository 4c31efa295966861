import type { MediaFile } from '@couplet/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet, type SheetControlProps } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { useRecorder } from '../hooks/useRecorder';
import { RecordingView } from './RecordingView';

interface RecordSheetProps extends SheetControlProps {
  title: string;
  /** Says where the recording goes. */
  hint: string;
  /** Must store the file before it returns. */
  onRecorded: (file: MediaFile) => void;
}

function RecordSheetContent({
  hint,
  onRecorded,
  onClose,
}: Pick<RecordSheetProps, 'hint' | 'onRecorded' | 'onClose'>): ReactElement {
  const controls = useRecorder({
    startsOnMount: true,
    onRecorded: (file) => {
      onRecorded(file);
      onClose();
    },
  });
  return (
    <View style={styles.content}>
      <RecordingView controls={controls} hint={hint} onDiscarded={onClose} />
    </View>
  );
}

/** Records from the moment it opens. Swiping it away saves the recording, as Stop does. */
export function RecordSheet({
  hint,
  onRecorded,
  ...sheetProps
}: RecordSheetProps): ReactElement {
  return (
    <Sheet isHeaderCompact {...sheetProps}>
      <RecordSheetContent
        hint={hint}
        onRecorded={onRecorded}
        onClose={sheetProps.onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 380, marginHorizontal: -SPACING.gutter },
});
