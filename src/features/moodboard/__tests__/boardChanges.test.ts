import { buildMediaAsset, buildMoodItem } from '@couplet/domain';

import { buildMediaFile } from '../../../../tests/support/buildMediaFile';
import { applyBoardChanges, type BoardChange } from '../services/boardChanges';

function buildNote(id: string, position: string) {
  return buildMoodItem({ id, position, kind: 'note', text: id, url: null }, 'writer');
}

const OLD_TRACK = buildMediaAsset(buildMediaFile({ id: 'old' }), {
  ownerId: 'cowriter',
  projectId: 'project-1',
  createdAt: 0,
});
const CONTEXT = { uid: 'writer', assets: [OLD_TRACK] };
const REPLACE_TRACK: BoardChange = {
  kind: 'setMainTrack',
  mediaId: 'new',
  replacedPosition: 'a0',
};

test('moves the replaced main track to the board, credited to its owner', () => {
  const board = applyBoardChanges(
    { mainAudioId: 'old', items: [] },
    [REPLACE_TRACK],
    CONTEXT
  );

  expect(board).toMatchObject({
    mainAudioId: 'new',
    items: [{ mediaId: 'old', addedBy: 'cowriter' }],
  });
});

test('applies a change once when its snapshot arrives before its acknowledgement', () => {
  const board = applyBoardChanges(
    { mainAudioId: 'old', items: [] },
    [REPLACE_TRACK],
    CONTEXT
  );

  expect(applyBoardChanges(board, [REPLACE_TRACK], CONTEXT)).toEqual(board);
});

test('keeps an edited item where a co-writer moved it', () => {
  const items = [buildNote('first', 'a1'), buildNote('second', 'a2')];

  const board = applyBoardChanges(
    { mainAudioId: null, items },
    [{ kind: 'save', item: buildNote('second', 'a0') }],
    CONTEXT
  );

  expect(board.items.map(({ id }) => id)).toEqual(['first', 'second']);
});
