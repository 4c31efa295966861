export type InvitationStatus = 'pending' | 'accepted' | 'declined' | 'revoked';

/** What an invitation and an invite link have in common. */
interface InvitationBase {
  projectId: string;
  /** The project's current owner, who can read and revoke it. */
  ownerId: string;
  fromId: string;
  createdAt: number;
}

/** One document per project and recipient; inviting again replaces it. */
export interface Invitation extends InvitationBase {
  /** See `getInvitationId`. */
  id: string;
  projectTitle: string;
  fromName: string;
  toId: string;
  toHandle: string;
  /** `null` when the recipient is not searchable, so that a handle reveals no name. */
  toName: string | null;
  status: InvitationStatus;
  /** When the status left `pending`. */
  closedAt: number | null;
}

export interface InviteLink extends InvitationBase {
  /** The SHA-256 hash of the code, which itself is never stored. */
  id: string;
  status: Exclude<InvitationStatus, 'declined'>;
  expiresAt: number;
}

/** What the holder of a code may know before joining. */
export interface InviteLinkPreview {
  projectId: string;
  projectTitle: string;
  ownerName: string;
  memberCount: number;
  isMember: boolean;
}

export interface BlockedProfile {
  /** The blocked user's uid. */
  id: string;
  /** Copied when blocking, because the profile may not be readable. */
  displayName: string;
  createdAt: number;
}
