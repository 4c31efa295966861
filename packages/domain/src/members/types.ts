export type MemberRole = 'owner' | 'cowriter';

/** Its existence grants access to the project. */
export interface Member {
  /** The member's uid. */
  id: string;
  role: MemberRole;
  joinedAt: number;
}
