export interface Folder {
  id: string;
  name: string;
  /** `null` is the root of the catalog. */
  parentId: string | null;
  createdAt: number;
  /**
   * A deleted folder keeps its document and its contents show in its parent, so deleting
   * and undoing are one write each, whatever the folder holds.
   */
  deletedAt: number | null;
}

/** Where one user files a project. A project without an entry is at the root. */
export interface CatalogEntry {
  /** The project's id. */
  id: string;
  folderId: string | null;
}
