import {
  buildFolderTree,
  canCreateFolderIn,
  flattenFolderTree,
  getFolderMoveError,
  getFolderPath,
} from '../folderTree';
import type { Folder } from '../types';
import { buildFolder } from './builders';

const THREE_LEVELS = [
  buildFolder('top'),
  buildFolder('middle', 'top'),
  buildFolder('bottom', 'middle'),
];

function listPathIds(folders: Folder[], folderId: string): string[] {
  return getFolderPath(buildFolderTree(folders), folderId).map(({ id }) => id);
}

describe('buildFolderTree', () => {
  test('puts a folder whose parent is missing at the root', () => {
    expect(listPathIds([buildFolder('orphan', 'missing')], 'orphan')).toEqual(['orphan']);
  });

  test('puts every folder of a cycle at the root', () => {
    const folders = [buildFolder('a', 'b'), buildFolder('b', 'a')];

    expect([listPathIds(folders, 'a'), listPathIds(folders, 'b')]).toEqual([
      ['a'],
      ['b'],
    ]);
  });

  test('keeps the parent of a folder that is below a cycle', () => {
    const folders = [
      buildFolder('child', 'a'),
      buildFolder('a', 'b'),
      buildFolder('b', 'a'),
    ];

    expect(listPathIds(folders, 'child')).toEqual(['a', 'child']);
  });

  test('moves the children of a deleted folder up one level', () => {
    const folders = [
      buildFolder('top'),
      buildFolder('middle', 'top', { deletedAt: 5 }),
      buildFolder('bottom', 'middle'),
    ];

    expect(listPathIds(folders, 'bottom')).toEqual(['top', 'bottom']);
  });

  test('resolves a cycle of deleted folders to the root', () => {
    const tree = buildFolderTree([
      buildFolder('a', 'b', { deletedAt: 5 }),
      buildFolder('b', 'a', { deletedAt: 5 }),
    ]);

    expect(tree.resolveFolderId('a')).toBeNull();
  });
});

describe('canCreateFolderIn', () => {
  test('allows a third level', () => {
    expect(canCreateFolderIn(buildFolderTree(THREE_LEVELS), 'middle')).toBe(true);
  });

  test('refuses a fourth level', () => {
    expect(canCreateFolderIn(buildFolderTree(THREE_LEVELS), 'bottom')).toBe(false);
  });
});

describe('getFolderMoveError', () => {
  const tree = buildFolderTree([...THREE_LEVELS, buildFolder('other')]);

  test('refuses a move into the folder itself', () => {
    expect(getFolderMoveError(tree, 'top', 'top')).toBe('intoItself');
  });

  test('refuses a move into its own child', () => {
    expect(getFolderMoveError(tree, 'top', 'middle')).toBe('intoItself');
  });

  test('refuses a move that puts a descendant at depth 4', () => {
    expect(getFolderMoveError(tree, 'top', 'other')).toBe('tooDeep');
  });

  test('allows a move that puts a descendant at depth 3', () => {
    expect(getFolderMoveError(tree, 'middle', 'other')).toBeNull();
  });

  test('allows a move to the root', () => {
    expect(getFolderMoveError(tree, 'bottom', null)).toBeNull();
  });
});

test('flattenFolderTree lists each folder before its children, and siblings by name', () => {
  const tree = buildFolderTree([
    buildFolder('b'),
    buildFolder('z', 'a'),
    buildFolder('a'),
  ]);

  const rows = flattenFolderTree(tree).map(({ folder, depth }) => [folder.id, depth]);

  expect(rows).toEqual([
    ['a', 1],
    ['z', 2],
    ['b', 1],
  ]);
});
