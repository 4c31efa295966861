import type { LyricSection } from '../lyrics';
import type { MemberRole } from '../members';
import type { ProfileRole } from '../profile';
import type { Project, ProjectDetails } from '../project';
import type { CreditDetails } from './creditDetails';

/** Basis points by uid. */
export type SharesByMemberId = Record<string, number>;

export type CreditDetailsByMemberId = Record<string, CreditDetails>;

export type SplitApproval =
  { decision: 'pending' } | { decision: 'approved' | 'countered'; decidedAt: number };

export interface SplitProposal {
  id: string;
  /** Counts a project's proposals from 1. Only the highest can be open. */
  number: number;
  proposedBy: string;
  /** The project's members when it was proposed, in order of joining. */
  memberIds: string[];
  shares: SharesByMemberId;
  approvals: Record<string, SplitApproval>;
  note: string;
  status: 'open' | 'approved' | 'superseded';
  /** Whether a member joined or left while this was the latest proposal. */
  hasMembershipChanged: boolean;
  /** The id of the agreement and of its version. Set by the last approval. */
  agreementId: string | null;
  createdAt: number;
}

export interface AgreementWriter {
  id: string;
  displayName: string;
  colorIndex: number;
  memberRole: MemberRole;
  /** `null` when the account was being deleted at the time. */
  profileRole: ProfileRole | null;
  creditDetails: CreditDetails;
  basisPoints: number;
  approvedAt: number;
}

/** One member's immutable copy of an approved split. It outlasts the project. */
export interface SplitAgreement extends ProjectDetails {
  id: string;
  projectId: string;
  writers: AgreementWriter[];
  agreedAt: number;
}

/** The lyrics of the agreement with this id. Stored apart, so that listing stays cheap. */
export interface AgreementLyrics extends Pick<Project, 'participants'> {
  id: string;
  sections: LyricSection[];
}
