import {
  buildEditedLine,
  getTextDirection,
  type LanguageTag,
  type SourceSection,
} from '@couplet/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getSectionLabel } from '@/features/project';
import { useSession } from '@/lib/session';

import { getLanguageName } from '../services/languageLabels';
import type { TranslationPreview } from '../services/previews';
import { releaseEditedLine, saveLineChange } from '../services/translationCommands';
import { TranslatedLineRow, type LineActions } from './TranslatedLineRow';

interface TranslatedSectionsProps {
  projectId: string;
  sourceSections: SourceSection[];
  preview: TranslationPreview;
  onGenerate: (language: LanguageTag) => void;
}

export function TranslatedSections({
  projectId,
  sourceSections,
  preview: { language, sections },
  onGenerate,
}: TranslatedSectionsProps): ReactElement[] {
  const languageName = getLanguageName(language);
  const session = useSession();

  const actions = useMemo((): LineActions => {
    const key = { projectId, language };
    return {
      saveText: (lineId, sourceHash, text) =>
        saveLineChange(session, key, sourceSections, {
          type: 'edit',
          lineId,
          line: buildEditedLine(text, sourceHash),
        }),
      translateAgain: (lineId) => {
        releaseEditedLine(session, key, sourceSections, lineId);
        onGenerate(language);
      },
    };
  }, [language, onGenerate, projectId, session, sourceSections]);

  return sections.map((section) => {
    const sectionLabel = getSectionLabel(section);
    return (
      <View key={section.id} style={styles.section}>
        <SectionHeader variant="overline" title={sectionLabel} />
        {section.lines.map((line, index) => (
          <TranslatedLineRow
            key={line.id}
            {...line}
            languageName={languageName}
            sectionLabel={sectionLabel}
            lineNumber={index + 1}
            direction={getTextDirection(language)}
            actions={actions}
          />
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs + 2 },
});
