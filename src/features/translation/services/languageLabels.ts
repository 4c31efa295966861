import {
  LANGUAGE_TAGS,
  matchesSearchTerms,
  NATIVE_NAME_BY_LANGUAGE,
  normalizeCatalogText,
  parseSearchTerms,
  type LanguageTag,
} from '@couplet/domain';

import { i18n } from '@/lib/i18n';

export function getLanguageName(language: LanguageTag): string {
  return i18n.t(`languages.${language}`, { ns: 'translation' });
}

/** Matches a language's name, its own name and its tag. Blank `searchText` matches all. */
export function searchLanguages(searchText: string): LanguageTag[] {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) {
    return LANGUAGE_TAGS;
  }
  return LANGUAGE_TAGS.filter((language) => {
    const names = [
      getLanguageName(language),
      NATIVE_NAME_BY_LANGUAGE[language],
      language,
    ];
    return matchesSearchTerms(normalizeCatalogText(names.join(' ')), terms);
  });
}
