import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Sheet } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import {
  resolveConflict,
  useLyricConflicts,
  type ConflictChoice,
} from '@/features/lyrics';
import { getWriter } from '@/features/project';

import { useEditorContext } from '../hooks/EditorContext';
import { useKeptSectionToast } from '../hooks/useKeptSectionToast';
import { describeConflict } from '../services/conflictLabels';
import { ConflictChoices } from './ConflictChoices';

interface ConflictReviewProps {
  /** While the user types, only the marker on the line shows. */
  isBannerHidden: boolean;
  openConflictId: string | null;
  onOpenConflict: (conflictId: string | null) => void;
}

/** The banner that counts conflicts, and the sheet that resolves them one after another. */
export function ConflictReview(props: ConflictReviewProps): ReactElement {
  const { isBannerHidden, openConflictId, onOpenConflict } = props;
  const { t } = useTranslation('composition');
  const { editor, participants } = useEditorContext();
  const conflicts = useLyricConflicts(editor.lyrics);
  const [firstConflict] = conflicts;
  const conflict = conflicts.find(({ id }) => id === openConflictId);
  const remoteWriter = conflict?.remoteEditorId
    ? getWriter({ participants }, conflict.remoteEditorId)
    : null;
  useKeptSectionToast(editor.lyrics);

  function handleResolve(choice: ConflictChoice): void {
    if (!conflict) return;
    resolveConflict(editor.lyrics, conflict, choice);
    const nextConflict = conflicts.find(({ id }) => id !== conflict.id);
    onOpenConflict(nextConflict?.id ?? null);
  }

  return (
    <>
      {firstConflict && !isBannerHidden && (
        <Banner
          icon={GitCompareArrows}
          message={t('conflict.banner', { count: conflicts.length })}
          action={{
            label: t('conflict.review'),
            onPress: () => onOpenConflict(firstConflict.id),
          }}
          style={styles.banner}
        />
      )}
      <Sheet
        isOpen={conflict !== undefined}
        title={conflict ? t(`conflict.${conflict.kind}.title`) : ''}
        subtitle={conflict && describeConflict(editor.lyrics, conflict, remoteWriter)}
        onClose={() => onOpenConflict(null)}
      >
        {conflict && (
          <ConflictChoices
            key={conflict.id}
            conflict={conflict}
            remoteWriter={remoteWriter}
            onResolve={handleResolve}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
