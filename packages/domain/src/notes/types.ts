/** One writer's note on one project. It outlasts their membership. */
export interface PrivateNote {
  /** The project's id. */
  id: string;
  /** Names the note once its owner can no longer read the project. */
  projectTitle: string;
  body: string;
  /** firestore.rules accepts only the stored `rev` plus one. */
  rev: number;
  updatedAt: number;
}
