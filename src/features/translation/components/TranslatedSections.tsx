import {
  buildEditedLine,
  getTextDirection,
  type LanguageTag,
  type SourceSection,
} from '@couplet/domain';
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { FormScrollView, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getSectionLabel } from '@/features/project';
import { useSession } from '@/lib/session';

import type { EditBuffer } from '../services/editBuffer';
import { getLanguageName } from '../services/languageLabels';
import type { TranslationPreview } from '../services/previews';
import { releaseEditedLine } from '../services/translationCommands';
import { TranslatedLineRow, type LineActions } from './TranslatedLineRow';

/** Fills a tall phone. SectionList counts each section's header and footer as rows. */
const INITIAL_ROW_COUNT = 20;
/** In screen heights. Every row holds a native text input. */
const WINDOW_SIZE = 7;

interface TranslatedSectionsProps {
  projectId: string;
  sourceSections: SourceSection[];
  preview: TranslationPreview;
  editBuffer: EditBuffer;
  header: ReactElement;
  footer: ReactElement;
  onGenerate: (language: LanguageTag) => void;
}

/** Not a FlashList, which would recycle the focused input for another line during a scroll. */
export function TranslatedSections({
  projectId,
  sourceSections,
  preview: { language, sections },
  editBuffer,
  header,
  footer,
  onGenerate,
}: TranslatedSectionsProps): ReactElement {
  const languageName = getLanguageName(language);
  const session = useSession();

  const actions = useMemo(
    (): LineActions => ({
      changeText: (lineId, sourceHash, text) =>
        editBuffer.add({ language, lineId, line: buildEditedLine(text, sourceHash) }),
      saveChanges: editBuffer.flush,
      translateAgain: (lineId) => {
        editBuffer.flush();
        releaseEditedLine(session, { projectId, language }, sourceSections, lineId);
        onGenerate(language);
      },
    }),
    [editBuffer, language, onGenerate, projectId, session, sourceSections]
  );

  return (
    <SectionList
      sections={sections.map((section) => ({
        key: section.id,
        label: getSectionLabel(section),
        data: section.lines,
      }))}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderScrollComponent={(scrollViewProps) => (
        <FormScrollView
          {...scrollViewProps}
          footer={footer}
          contentStyle={styles.content}
        />
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeader variant="overline" title={section.label} />
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item: line, index, section }) => (
        <TranslatedLineRow
          key={language}
          {...line}
          languageName={languageName}
          sectionLabel={section.label}
          lineNumber={index + 1}
          direction={getTextDirection(language)}
          actions={actions}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The list's offsets ignore a gap, so each row carries its own spacing.
  content: { gap: 0 },
  sectionFooter: { height: SPACING.lg },
});
