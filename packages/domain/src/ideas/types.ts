interface IdeaFields {
  id: string;
  /** Empty for a text idea that goes by its first line. */
  title: string;
  convertedProjectId: string | null;
  createdAt: number;
  /** A deleted idea keeps its document and audio until it is purged, so Undo restores both. */
  deletedAt: number | null;
}

export interface AudioIdea extends IdeaFields {
  kind: 'audio';
  text: null;
  /** The id of a private media asset. */
  mediaId: string;
  durationSeconds: number;
}

export interface TextIdea extends IdeaFields {
  kind: 'text';
  text: string;
  mediaId: null;
  durationSeconds: null;
}

export type Idea = AudioIdea | TextIdea;
