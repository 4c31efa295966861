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

import { Button, EmptyState, FormScrollView } from '@/components/ui';

import { useGeneration } from '../hooks/useGeneration';
import { buildPreview } from '../services/previews';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [activeLanguage, setActiveLanguage] = useState<LanguageTag>();
  const sourceSections = useMemo(() => buildSourceSections(lyrics), [lyrics]);
  const generation = useGeneration(project.id, sourceSections);

  const previews = translations.map((translation) =>
    buildPreview(sourceSections, translation)
  );
  const languages = previews.map(({ language }) => language);
  const activePreview =
    previews.find(({ language }) => language === activeLanguage) ?? previews.at(0);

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
          <FormScrollView
            footer={
              <TranslationFooter
                project={project}
                lyrics={lyrics}
                previews={previews}
                generation={generation}
              />
            }
          >
            <GenerationProgress previews={previews} generation={generation} />
            <TranslatedSections
              key={activePreview.language}
              projectId={project.id}
              sourceSections={sourceSections}
              preview={activePreview}
              onGenerate={generation.generate}
            />
          </FormScrollView>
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
