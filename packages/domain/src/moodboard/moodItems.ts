import type { MediaAsset } from '../media';
import type { Project } from '../project';
import type { MoodItem, MoodItemContent } from './types';

export function buildMoodItem(content: MoodItemContent, addedBy: string): MoodItem {
  const hasMedia = content.kind === 'image' || content.kind === 'audio';
  return { ...content, mediaId: hasMedia ? content.id : null, addedBy };
}

/** The board item that a replaced main track becomes. It stays credited to its owner. */
export function buildReplacedTrackItem(track: MediaAsset, position: string): MoodItem {
  return buildMoodItem(
    { id: track.id, kind: 'audio', text: null, url: null, position },
    track.ownerId
  );
}

export function canRemoveMoodItem(
  item: MoodItem,
  project: Pick<Project, 'ownerId'>,
  uid: string
): boolean {
  return item.addedBy === uid || project.ownerId === uid;
}
