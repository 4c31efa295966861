import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { useEditorContext } from '../hooks/EditorContext';
import { openSheet } from '../services/editorCommands';
import { AddSectionButton } from './AddSectionButton';

export function LyricsFooter(): ReactElement {
  const { t } = useTranslation(['lineHistory', 'rhymes']);
  const { editor } = useEditorContext();
  return (
    <View style={styles.footer}>
      <AddSectionButton />
      <View style={styles.tools}>
        <Button
          size="small"
          variant="ghost"
          icon={Scissors}
          label={t('deletedLines.title')}
          onPress={() => openSheet(editor, { type: 'deletedLines' })}
        />
        <IconButton
          icon={SlidersHorizontal}
          variant="ghost"
          size={32}
          label={t('rhymes:settings.title')}
          onPress={() => openSheet(editor, { type: 'writingTools' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginTop: SPACING.xs,
  },
});
