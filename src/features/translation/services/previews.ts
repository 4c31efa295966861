import {
  buildTranslatedSections,
  listPendingLineIds,
  type LanguageTag,
  type SourceSection,
  type TranslatedSection,
  type Translation,
} from '@couplet/domain';

/** One language beside the present lyrics. */
export interface TranslationPreview {
  language: LanguageTag;
  sections: TranslatedSection[];
  pendingLineCount: number;
  hasOutdatedEdits: boolean;
}

export function buildPreview(
  sourceSections: readonly SourceSection[],
  { language, lines }: Pick<Translation, 'language' | 'lines'>
): TranslationPreview {
  const sections = buildTranslatedSections(sourceSections, lines);
  return {
    language,
    sections,
    pendingLineCount: listPendingLineIds(sections).length,
    hasOutdatedEdits: sections.some((section) =>
      section.lines.some(({ status }) => status === 'editOutdated')
    ),
  };
}
