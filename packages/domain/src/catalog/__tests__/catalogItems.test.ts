import { buildCatalog, type Catalog } from '../catalogItems';
import { buildCatalogProject, buildFolder } from './builders';

function listItemIds(catalog: Catalog, folderId: string | null): string[] | undefined {
  return catalog.itemsByFolderId.get(folderId)?.map(({ id }) => id);
}

test('sorts a folder among the projects by the last edit of its contents', () => {
  const projects = [
    buildCatalogProject('oldest', { updatedAt: 10 }),
    buildCatalogProject('filed', { updatedAt: 20 }),
    buildCatalogProject('newest', { updatedAt: 30 }),
  ];

  const catalog = buildCatalog(
    projects,
    [buildFolder('ep')],
    [{ id: 'filed', folderId: 'ep' }]
  );

  expect(listItemIds(catalog, null)).toEqual(['newest', 'ep', 'oldest']);
});

test('counts the projects of subfolders', () => {
  const catalog = buildCatalog(
    [buildCatalogProject('first'), buildCatalogProject('second')],
    [buildFolder('top'), buildFolder('child', 'top')],
    [
      { id: 'first', folderId: 'top' },
      { id: 'second', folderId: 'child' },
    ]
  );

  expect(catalog.itemsByFolderId.get(null)).toMatchObject([
    { id: 'top', projectCount: 2 },
  ]);
});

test('lists a project whose folder is missing at the root', () => {
  const catalog = buildCatalog(
    [buildCatalogProject('song')],
    [],
    [{ id: 'song', folderId: 'missing' }]
  );

  expect(listItemIds(catalog, null)).toEqual(['song']);
});

test('lists the projects of a deleted folder in its parent', () => {
  const catalog = buildCatalog(
    [buildCatalogProject('song')],
    [buildFolder('top'), buildFolder('child', 'top', { deletedAt: 5 })],
    [{ id: 'song', folderId: 'child' }]
  );

  expect(listItemIds(catalog, 'top')).toEqual(['song']);
});

test('lists deleted projects apart, last deleted first', () => {
  const projects = [
    buildCatalogProject('earlier', { deletedAt: 10 }),
    buildCatalogProject('later', { deletedAt: 20 }),
  ];

  const catalog = buildCatalog(projects, [], []);

  expect(listItemIds(catalog, null)).toEqual([]);
  expect(catalog.deletedProjects.map(({ id }) => id)).toEqual(['later', 'earlier']);
});
