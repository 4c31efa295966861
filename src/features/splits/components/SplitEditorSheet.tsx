import { LIMITS, type Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorText, Sheet, Text, TextField } from '@/components/ui';
import { SIZES } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import type { SplitEditor } from '../hooks/useSplitEditor';
import { buildEvenShareTexts } from '../services/splitForm';
import { listWriterShares } from '../services/splitLabels';
import { ShareBar } from './ShareBar';
import { ShareField } from './ShareField';
import { ShareTotal } from './ShareTotal';
import { SupersededBanner } from './SupersededBanner';

/** With more fields than this, the tall layout scrolls the focused one clear of the keyboard. */
const MAX_COMPACT_MEMBER_COUNT = 3;

interface SplitEditorSheetProps {
  project: Project;
  editor: SplitEditor;
}

function EditorFooter({ project, editor }: SplitEditorSheetProps): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const isOnline = useIsOnline();
  const { errors, newerProposal } = editor;
  return (
    <>
      <ShareTotal shares={editor.shares} isValid={errors.shares === undefined} />
      {newerProposal ? (
        <SupersededBanner
          project={project}
          latestProposal={newerProposal}
          action={{
            label: t('superseded.continueEditing'),
            onPress: editor.acknowledgeNewerProposal,
          }}
        />
      ) : (
        <ErrorText
          message={isOnline ? editor.saveErrorMessage : t('common:needsConnection')}
        />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={editor.isSaving}
        isDisabled={
          Object.keys(errors).length > 0 || newerProposal !== undefined || !isOnline
        }
        onPress={() => editor.formik.handleSubmit()}
      />
    </>
  );
}

export function SplitEditorSheet({
  project,
  editor,
}: SplitEditorSheetProps): ReactElement {
  const { t } = useTranslation('splits');
  const { memberIds } = project;
  const { values, setValues, setFieldValue, handleChange } = editor.formik;
  const shares = listWriterShares(project, { memberIds, shares: editor.shares });

  function setShareText(uid: string, text: string): void {
    void setValues((current) => ({
      ...current,
      shareTexts: { ...current.shareTexts, [uid]: text },
    }));
  }

  return (
    <Sheet
      isOpen={editor.isOpen}
      onClose={editor.close}
      isDismissible={!editor.isSaving}
      title={t('actions.propose')}
      layout={memberIds.length > MAX_COMPACT_MEMBER_COUNT ? 'tall' : 'content'}
      headerAction={
        <Button
          label={t('editor.splitEvenly')}
          variant="secondary"
          size="small"
          onPress={() => void setFieldValue('shareTexts', buildEvenShareTexts(memberIds))}
        />
      }
      footer={<EditorFooter project={project} editor={editor} />}
    >
      <Text variant="small" tone="secondary">
        {t('editor.notice')}
      </Text>
      <ShareBar shares={shares} />
      {shares.map(({ writer }) => (
        <ShareField
          key={writer.id}
          writer={writer}
          text={values.shareTexts[writer.id] ?? ''}
          onChangeText={(text) => setShareText(writer.id, text)}
        />
      ))}
      <TextField
        label={t('editor.noteLabel')}
        isLabelHidden
        multiline
        value={values.note}
        error={editor.errors.note}
        characterLimit={values.note === '' ? undefined : LIMITS.shortTextLength}
        onChangeText={handleChange('note')}
        style={styles.note}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: SIZES.control },
});
