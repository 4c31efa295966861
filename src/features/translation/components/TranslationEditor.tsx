import {
  buildSourceSections,
  LIMITS,
  type LanguageTag,
  type LyricSection,
  type Project,
  type Translation,
} from '@couplet/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { usePdfSharing } from '@/features/sharing';
import { useSession } from '@/lib/session';

import { useEditBuffer } from '../hooks/useEditBuffer';
import { useGeneration } from '../hooks/useGeneration';
import { buildPreview } from '../services/previews';
import { readLines } from '../services/translationCommands';
import { buildTranslationPdf } from '../services/translationPdf';
import { GenerationProgress } from './GenerationProgress';
import { LanguageBar } from './LanguageBar';
import { LanguageSheet } from './LanguageSheet';
import { TranslatedSections } from './TranslatedSections';
import { TranslationFooter } from './TranslationFooter';

interface TranslationEditorProps {
  project: Project;
  lyrics: LyricSection[];
  translations: Translation[];
}

export function TranslationEditor({
  project,
  lyrics,
  translations,
}: TranslationEditorProps): ReactElement {
  const { t } = useTranslation('translation');
  const session = useSession();
  const { shareDocument, isSharing } = usePdfSharing();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [activeLanguage, setActiveLanguage] = useState<LanguageTag>();
  const sourceSections = useMemo(() => buildSourceSections(lyrics), [lyrics]);
  const generation = useGeneration(project.id, sourceSections);
  const editBuffer = useEditBuffer(project.id, sourceSections);

  const previews = translations.map((translation) =>
    buildPreview(sourceSections, translation)
  );
  const languages = previews.map(({ language }) => language);
  const activePreview =
    previews.find(({ language }) => language === activeLanguage) ?? previews.at(0);

  /** Reads the lines again, because `previews` lacks the buffered edits. */
  function shareLanguages(sharedLanguages: LanguageTag[]): void {
    editBuffer.flush();
    const currentPreviews = sharedLanguages.map((language) =>
      buildPreview(sourceSections, {
        language,
        lines: readLines(session, { projectId: project.id, language }),
      })
    );
    shareDocument(buildTranslationPdf(project, lyrics, currentPreviews));
  }

  return (
    <>
      {activePreview ? (
        <>
          <LanguageBar
            languages={languages}
            activeLanguage={activePreview.language}
            onActivate={setActiveLanguage}
            onChangeLanguages={() => setIsSheetOpen(true)}
          />
          <TranslatedSections
            projectId={project.id}
            sourceSections={sourceSections}
            preview={activePreview}
            editBuffer={editBuffer}
            header={<GenerationProgress previews={previews} generation={generation} />}
            footer={
              <TranslationFooter
                previews={previews}
                generation={generation}
                isSharing={isSharing}
                onShare={shareLanguages}
              />
            }
            onGenerate={generation.generate}
          />
        </>
      ) : (
        <EmptyState
          icon={Languages}
          title={t('intro.title')}
          message={t('intro.message', { limit: LIMITS.translationLanguageCount })}
        >
          <Button label={t('intro.action')} onPress={() => setIsSheetOpen(true)} />
        </EmptyState>
      )}
      <LanguageSheet
        projectId={project.id}
        selectedLanguages={languages}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
