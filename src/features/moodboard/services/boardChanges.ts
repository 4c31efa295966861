import {
  buildMoodItem,
  buildReplacedTrackItem,
  comparePositions,
  type MediaAsset,
  type MoodItem,
  type MoodItemContent,
} from '@couplet/domain';

export interface BoardState {
  mainAudioId: string | null;
  items: MoodItem[];
}

export type BoardChange =
  | { kind: 'save'; item: MoodItemContent }
  | { kind: 'move'; itemId: string; position: string }
  | { kind: 'remove'; itemId: string; asset: MediaAsset | null }
  | { kind: 'setMainTrack'; mediaId: string | null; replacedPosition: string };

interface ChangeContext {
  uid: string;
  assets: readonly MediaAsset[];
}

function replaceItem(
  items: MoodItem[],
  itemId: string | null,
  item?: MoodItem
): MoodItem[] {
  const otherItems = items.filter(({ id }) => id !== itemId);
  return item ? [...otherItems, item] : otherItems;
}

function applyBoardChange(
  board: BoardState,
  change: BoardChange,
  { uid, assets }: ChangeContext
): BoardState {
  const { items, mainAudioId } = board;
  switch (change.kind) {
    case 'save': {
      const { position } = items.find(({ id }) => id === change.item.id) ?? change.item;
      const item = buildMoodItem({ ...change.item, position }, uid);
      return item.id === mainAudioId
        ? board
        : { ...board, items: replaceItem(items, item.id, item) };
    }
    case 'move': {
      const item = items.find(({ id }) => id === change.itemId);
      return item
        ? {
            ...board,
            items: replaceItem(items, item.id, { ...item, position: change.position }),
          }
        : board;
    }
    case 'remove':
      return { ...board, items: replaceItem(items, change.itemId) };
    case 'setMainTrack': {
      const otherItems = replaceItem(items, change.mediaId);
      const replacedTrack = assets.find(
        ({ id }) => id === mainAudioId && id !== change.mediaId
      );
      return {
        mainAudioId: change.mediaId,
        items: replacedTrack
          ? replaceItem(
              otherItems,
              replacedTrack.id,
              buildReplacedTrackItem(replacedTrack, change.replacedPosition)
            )
          : otherItems,
      };
    }
  }
}

/**
 * Predicts the server's result, with the items in board order. Applying a change that the
 * board already holds does nothing.
 */
export function applyBoardChanges(
  board: BoardState,
  changes: readonly BoardChange[],
  context: ChangeContext
): BoardState {
  const { mainAudioId, items } = changes.reduce(
    (state, change) => applyBoardChange(state, change, context),
    board
  );
  return { mainAudioId, items: [...items].sort(comparePositions) };
}
