export const MOOD_ITEM_KINDS = ['image', 'link', 'note', 'audio'] as const;

export type MoodItemKind = (typeof MOOD_ITEM_KINDS)[number];

export interface MoodItemContent {
  id: string;
  kind: MoodItemKind;
  /** A note's text or a link's title. */
  text: string | null;
  url: string | null;
  position: string;
}

export interface MoodItem extends MoodItemContent {
  /** An image or clip has the id of its asset, so no asset is on the board twice. */
  mediaId: string | null;
  addedBy: string;
}
