import type { LanguageTag } from './languages';

export interface TranslatedLine {
  text: string;
  /** A hash of the lyric that `text` translates. */
  sourceHash: number;
  /** Whether the writer typed `text`. Generation never replaces such a line. */
  isEdited: boolean;
}

export type TranslatedLineById = Record<string, TranslatedLine>;

/** One writer's translation of one project into one language. */
export interface Translation {
  /** `{projectId}_{language}` */
  id: string;
  projectId: string;
  language: LanguageTag;
  /** When the language joined the export. `null` takes it out and keeps its lines. */
  selectedAt: number | null;
  lines: TranslatedLineById;
}
