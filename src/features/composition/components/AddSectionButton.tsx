import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { addSection } from '@/features/lyrics';

import { useEditorContext } from '../hooks/EditorContext';
import { applyCommandResult, stopEditing } from '../services/editorCommands';
import { CREDIT_WIDTH } from './rowMetrics';
import { SectionKindSheet } from './SectionKindSheet';

export function AddSectionButton(): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    stopEditing(editor);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable style={styles.button} onPress={openSheet}>
        <Plus size={SIZES.iconSmall} color={COLORS.textSecondary} />
        <Text variant="control" tone="secondary">
          {t('section.add')}
        </Text>
      </Touchable>
      <SectionKindSheet
        isOpen={isSheetOpen}
        title={t('section.add')}
        onSelect={(kind) => applyCommandResult(editor, addSection(editor.lyrics, kind))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.xs,
    marginLeft: CREDIT_WIDTH,
  },
});
